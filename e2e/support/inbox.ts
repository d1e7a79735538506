import { expect } from '@playwright/test';
import type { TestStackAddresses } from '@surimono/dev/testStack';

/** Returns the mail sent to `email`, oldest first. */
export async function listMail(stack: TestStackAddresses, email: string) {
  const response = await fetch(`${stack.inboxUrl}/messages`);
  const messages = (await response.json()) as { to: string; subject: string; text: string }[];
  return messages.filter(message => message.to === email);
}

/** Waits for the mail at `index` among those sent to `email`, and returns its 6-digit code. */
export async function readMailedCode(stack: TestStackAddresses, email: string, index = 0) {
  const findCode = async () => (await listMail(stack, email))[index]?.text.match(/\b\d{6}\b/)?.[0];
  await expect.poll(findCode, { intervals: [50], timeout: 60_000 }).toBeDefined();
  return (await findCode())!;
}
