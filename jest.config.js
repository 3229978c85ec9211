const coreProject = require('./core/jest.config');

module.exports = {
  // With a cold cache, a screen's first render also transforms React Native's lazy imports.
  testTimeout: 120_000,
  projects: [
    '<rootDir>/core',
    '<rootDir>/mobile',
    { ...coreProject, displayName: 'web', rootDir: '<rootDir>/web' },
  ],
};
