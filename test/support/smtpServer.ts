import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtpServer() {
  const mails: { to: string; subject: string; text: string; raw: string }[] = [];
  const state = { isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_, accept) => accept(state.isDown ? new Error('Out of service') : undefined),
    async onData(stream, { envelope }, done) {
      const raw = await buffer(stream);
      const { subject = '', text = '' } = await PostalMime.parse(raw);
      for (const { address } of envelope.rcptTo) {
        mails.push({ to: address, subject, text, raw: raw.toString() });
      }
      done();
    },
  });
  // A killed Shopbell resets its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    sentTo: (email: string, subject = /./) =>
      mails.filter((mail) => mail.to === email && subject.test(mail.subject)),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  });
}
