module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['SURIMONO_API_URL'] }],
    ['module-resolver', { alias: { '^@/(.+)': './src/\\1' } }],
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
