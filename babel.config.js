module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const apiUrl = process.env.PRAMBLE_API_URL ?? '';
  if (api.env('production') && isMetro && !/^https:\/\/[^/]/.test(apiUrl)) {
    throw new Error(`A release build requires an HTTPS PRAMBLE_API_URL; received "${apiUrl}"`);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // htmlparser2 uses "export * as", which React Native's preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        { include: ['PRAMBLE_API_URL', 'PRAMBLE_SENTRY_DSN'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
