const buildSettingNames = require('./buildSettings.config');

module.exports = api => {
  if (api.env('production') && !process.env.API_URL?.startsWith('https://')) {
    throw new Error(`A release needs API_URL to be an https:// URL, got ${process.env.API_URL}`);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: buildSettingNames }],
      'react-native-worklets/plugin',
    ],
  };
};
