import { CODE_LIFETIME_MINUTES } from '@surimono/contracts/auth';
import type { Language } from '@surimono/contracts/fields';
import type { CodePurpose } from '../../database/tables/accounts';

const TEXT = {
  en: {
    verification: {
      subject: 'Your Surimono verification code',
      instruction: 'Enter this code in the Surimono app to verify your e-mail address:',
    },
    passwordReset: {
      subject: 'Your Surimono password reset code',
      instruction: 'Enter this code in the Surimono app to choose a new password:',
    },
    closing: [
      `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this message.",
    ],
  },
  ja: {
    verification: {
      subject: '【Surimono】確認コードのお知らせ',
      instruction:
        'Surimonoアプリに次の確認コードを入力して、メールアドレスの確認を完了してください。',
    },
    passwordReset: {
      subject: '【Surimono】パスワード再設定コードのお知らせ',
      instruction: 'Surimonoアプリに次の確認コードを入力して、新しいパスワードを設定してください。',
    },
    closing: [
      `コードの有効期限は${CODE_LIFETIME_MINUTES}分です。他の人には教えないでください。`,
      'お心当たりがない場合は、お手数ですがこのメールを破棄してください。',
    ],
  },
};

/** The mail omits the display name: anyone can register any address with any name. */
export function composeCodeMail(language: Language, purpose: CodePurpose, code: string) {
  const { subject, instruction } = TEXT[language][purpose];
  const paragraphs = [instruction, code, TEXT[language].closing.join('\n'), 'Surimono'];
  return { subject, text: paragraphs.join('\n\n') };
}
