import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { limits } from '@shopbell/contracts';

import type { Mail, Mailer } from '../apps/server/src/core/mail/mailer';
import { apiClient } from './apiClient';

export interface ReceivedMail extends Mail {
  id: string;
  at: string;
}

const KEPT_MAILS = 50;

/** Stands in for the mail server: keeps what is sent, and prints sign-in codes. */
export class Mailbox implements Mailer {
  /** Newest first. */
  mails: ReceivedMail[] = [];
  private readonly codes = new EventEmitter();
  private readonly hiddenAddresses = new Set<string>();

  constructor(private readonly serverUrl: string) {}

  async send(mail: Mail): Promise<void> {
    const code = /^\d{6}(?= is )/.exec(mail.subject)?.[0];
    if (code) {
      this.codes.emit(mail.to, code);
      if (this.hiddenAddresses.has(mail.to)) return;
      console.log(`  Sign-in code for ${mail.to}: ${code}`);
    }
    const received = { ...mail, id: randomUUID(), at: new Date().toISOString() };
    this.mails = [received, ...this.mails].slice(0, KEPT_MAILS);
  }

  /** Asks for a sign-in code as a person would, and reads it from the mail. */
  async fetchCode(email: string, { isHidden = false } = {}): Promise<string> {
    if (isHidden) this.hiddenAddresses.add(email);
    try {
      const [[code]] = await Promise.all([
        once(this.codes, email, { signal: AbortSignal.timeout(limits.requestTimeoutMs) }),
        apiClient(this.serverUrl).auth.requestCode({ body: { email } }),
      ]);
      return code as string;
    } finally {
      this.hiddenAddresses.delete(email);
    }
  }
}
