import { createTransport } from 'nodemailer';
import type { Configuration } from '../configuration';
import { type Logger, redactEmailAddresses } from '../logger';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects on a temporary failure: call it from a job, which is then retried. */
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;

function isRecipientRejected(error: { command?: string; responseCode?: number }): boolean {
  return error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
}

export function createSmtpMailer({ smtpUrl, from }: Configuration['mail'], logger: Logger): Mailer {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, url.searchParams.get(option) ?? String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message).catch(error => {
        if (!isRecipientRejected(error)) {
          // The job queue stores the message, and an SMTP reply may quote the recipient.
          throw new Error(`SMTP delivery failed: ${redactEmailAddresses(error.message)}`);
        }
        logger.error({ err: error }, 'The SMTP server permanently rejected the recipient');
      });
    },
  };
}
