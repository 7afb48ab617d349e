module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The allowlist keeps the relay's settings, which may share .env, out of the app.
    [
      'module:react-native-dotenv',
      { allowlist: ['ASSISTANT_RELAY_URL', 'ASSISTANT_STAND_IN'] },
    ],
    '@babel/plugin-transform-class-static-block',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
