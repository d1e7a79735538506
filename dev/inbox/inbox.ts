import type { MailMessage } from '@surimono/server/adapters/mailer';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './inboxPage';

export interface InboxMessage extends MailMessage {
  receivedAt: string;
}

const HOST = '127.0.0.1';

/** Starts an SMTP server that delivers nothing. `url` shows its mail, and `/messages` lists it. */
export async function startInbox({ port }: { port: number }) {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = new Date().toISOString();
        messages.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, receivedAt })),
        );
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Dev inbox: ${error.message}`));
  await once(smtpServer.listen(0, HOST), 'listening');

  const webServer = Fastify({ forceCloseConnections: true });
  webServer.get('/', (_request, reply) => reply.type('text/html').send(renderInboxPage(messages)));
  webServer.get('/messages', () => messages);

  return {
    url: await webServer.listen({ host: HOST, port }),
    smtpUrl: `smtp://${HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    async stop() {
      await Promise.all([
        webServer.close(),
        new Promise<void>(resolve => smtpServer.close(resolve)),
      ]);
    },
  };
}
