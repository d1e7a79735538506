import type { InboxMessage } from './inbox';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderMessage({ to, subject, text, receivedAt }: InboxMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</p>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width">
  <title>Surimono dev inbox</title>
  <style>
    :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
    body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
    article { border: 1px solid #8884; border-radius: 16px; margin: 16px 0; padding: 16px; }
    h2 { font-size: 17px; margin: 0; }
    p { margin: 0; opacity: 0.75; }
    pre { font: inherit; margin-bottom: 0; white-space: pre-wrap; }
  </style>
  <h1>Dev inbox</h1>
  <p>Mail sent by the local server, newest first. <a href="/">Refresh</a></p>
  ${messages.toReversed().map(renderMessage).join('') || '<article>No mail yet.</article>'}
</html>`;
}
