module.exports = {
  displayName: 'core',
  testMatch: ['<rootDir>/**/*.test.ts'],
  // @exodus/bytes ships ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};
