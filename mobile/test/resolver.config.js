const resolveReanimatedModule = require('react-native-reanimated/jest/resolver');

/** Prefers the `react-native` field of package.json, as Metro does. */
function selectEntryPoint(manifest) {
  const entryPoint = manifest['react-native'];
  return {
    ...manifest,
    main: typeof entryPoint === 'string' ? entryPoint : manifest.main,
    // React Native's Jest preset mocks files that the package does not export.
    exports: manifest.name === 'react-native' ? undefined : manifest.exports,
  };
}

module.exports = (request, options) =>
  resolveReanimatedModule(request, { ...options, packageFilter: selectEntryPoint });
