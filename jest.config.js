module.exports = { projects: ['<rootDir>/core', '<rootDir>/mobile'] };
