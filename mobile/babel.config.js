const { readPhoneSettings } = require('./readPhoneSettings.js');

module.exports = (babel) => {
  // Jest reads the settings at run time, so that a test can change them.
  const inlinedNames = babel.env('test') ? [] : Object.keys(readPhoneSettings());
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: inlinedNames }],
      'react-native-worklets/plugin',
    ],
  };
};
