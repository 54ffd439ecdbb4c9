const resolveWorklets = require('react-native-worklets/jest/resolver');

function filterPackage(manifest) {
  // React Native's Jest preset mocks subpaths that `exports` hides.
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined };
  // Only gesture-handler's source entries pass through the worklets Babel plugin intact. The
  // manifests of its subpaths have no name.
  const isSubpath = !manifest.name && manifest.main?.startsWith('../lib/commonjs/');
  if (manifest.name === 'react-native-gesture-handler' || isSubpath) {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: filterPackage });
