import { createTransport } from 'nodemailer';

import type { SmtpSettings } from '../settings';
import type { Mailer } from './mailer';

export interface SmtpMailer extends Mailer {
  verify(): Promise<unknown>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: SmtpSettings): SmtpMailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 15_000,
  });
  return {
    verify: () => transport.verify(),
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
