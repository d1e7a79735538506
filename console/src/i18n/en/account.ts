export const account = {
  signIn: 'Sign in',
  signInHint: 'Use your Surimono staff account.',
  resetHint: 'Forgot your password? Reset it in the Surimono app.',
  email: 'E-mail',
  password: 'Password',
  menu: 'Account and preferences',
  language: 'Language',
  appearance: 'Appearance',
  signOut: 'Sign out',
  colorSchemes: {
    auto: 'System',
    light: 'Light',
    dark: 'Dark',
  },
};
