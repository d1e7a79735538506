import type { account as english } from '../en/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof english> = {
  signIn: 'ログイン',
  signInHint: 'Surimonoのスタッフアカウントをお使いください。',
  resetHint: 'パスワードはSurimonoアプリから再設定できます。',
  email: 'メールアドレス',
  password: 'パスワード',
  menu: 'アカウントと表示設定',
  language: '言語',
  appearance: '外観',
  signOut: 'ログアウト',
  colorSchemes: {
    auto: '自動',
    light: 'ライト',
    dark: 'ダーク',
  },
};
