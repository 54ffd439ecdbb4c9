const resolveWorklets = require('react-native-worklets/jest/resolver');

function filterPackage(manifest) {
  // React Native's Jest preset mocks subpaths that `exports` hides.
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined };
  // Only the source entry passes through the worklets Babel plugin intact.
  if (manifest.name === 'react-native-gesture-handler') {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: filterPackage });
