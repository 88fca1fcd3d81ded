module.exports = api => {
  const isPhone = api.caller(caller =>
    ['android', 'ios'].includes(caller?.platform),
  );
  if (api.env('production') && isPhone && !process.env.API_URL) {
    throw new Error('API_URL must be set for a release build');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', {include: ['API_URL']}],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
