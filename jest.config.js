module.exports = { projects: ['<rootDir>/core'] };
