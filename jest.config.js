const coreProject = require('./core/jest.config');

module.exports = {
  projects: [
    '<rootDir>/core',
    '<rootDir>/mobile',
    { ...coreProject, displayName: 'web', rootDir: '<rootDir>/web' },
  ],
};
