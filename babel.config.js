const DEVELOPMENT_API_URL = 'http://localhost:4000';

module.exports = api => {
  const apiUrl = process.env.SURIMONO_API_URL;
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(`SURIMONO_API_URL must be an https URL in a release bundle; it is ${apiUrl}`);
  }
  process.env.SURIMONO_API_URL ||= DEVELOPMENT_API_URL;

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['SURIMONO_API_URL'] }],
      ['module-resolver', { cwd: __dirname, alias: { '^@/(.+)': './src/\\1' } }],
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
