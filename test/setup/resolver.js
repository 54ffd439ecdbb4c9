const resolveWorklets = require('react-native-worklets/jest/resolver');

function filterPackage(manifest) {
  // React Native's Jest preset mocks subpaths that `exports` hides.
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined };
  // Only the source entries pass through the worklets Babel plugin intact. The manifest of the
  // ReanimatedSwipeable subpath has no name.
  if (
    manifest.name === 'react-native-gesture-handler' ||
    manifest.main?.includes('ReanimatedSwipeable')
  ) {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: filterPackage });
