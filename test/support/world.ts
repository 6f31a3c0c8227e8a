import { randomUUID } from 'node:crypto';

import type { Api, Push, Role, WebhookBody } from '@shopbell/contracts';
import { io } from 'socket.io-client';
import { Webhook } from 'standardwebhooks';

import { apiClient } from '../../dev/apiClient';
import { startReceiver } from './httpReceiver';
import type { startSmtpServer } from './smtpServer';
import { until } from './until';

export const ADMIN_EMAIL = 'ada@example.com';

export interface Person {
  id: string;
  email: string;
  name: string;
  token: string;
  api: Api;
}

export type Shop = Awaited<ReturnType<World['openShop']>>;

/** The people, shops and devices around one Shopbell, all made through its public interfaces. */
export class World {
  private firstAdmin?: Promise<Person>;
  private readonly cleanups: (() => unknown)[] = [];

  constructor(
    readonly url: string,
    readonly smtp: Awaited<ReturnType<typeof startSmtpServer>>,
  ) {}

  get visitor() {
    return apiClient(this.url);
  }

  onEnd(cleanup: () => unknown) {
    this.cleanups.push(cleanup);
  }

  async end() {
    while (this.cleanups.length > 0) await this.cleanups.pop()?.();
  }

  /** The code in the next mail to this address, which `ask` brings about. */
  async readCode(email: string, ask = () => this.visitor.auth.requestCode({ body: { email } })) {
    const codes = () => this.smtp.sentTo(email, /^\d{6} /);
    const before = codes().length;
    await ask();
    return (await until(() => codes()[before])).subject.slice(0, 6);
  }

  async signIn(email: string, name: string) {
    const code = await this.readCode(email);
    const { token, user } = await this.visitor.auth.signIn({ body: { email, code } });
    const api = apiClient(this.url, token);
    await api.auth.updateMe({ body: { displayName: name } });
    return { id: user.id, email, name, token, api };
  }

  admin() {
    return (this.firstAdmin ??= this.signIn(ADMIN_EMAIL, 'Ada'));
  }

  /** A project with a WhatsApp channel and a platform that checks every webhook's signature. */
  async openShop(name = 'Bakery North', settings = {}) {
    const admin = await this.admin();
    const { api } = admin;
    const { id } = await api.projects.create({ body: { name, timezone: 'Europe/Berlin' } });
    await api.settings.update({ id, body: { handoffKeywords: ['refund'], ...settings } });
    const channel = await api.channels.create({ id, body: { kind: 'whatsapp', label: 'Counter' } });
    const { apiKey } = await api.platformConnection.createKey({ id });
    const platform = apiClient(this.url, apiKey).platform;

    const webhooks = await startReceiver((body, headers): WebhookBody & { id?: string } => ({
      id: headers['webhook-id'],
      ...(new Webhook(secret).verify(body, headers) as WebhookBody),
    }));
    this.onEnd(webhooks.stop);
    const { secret } = await api.platformConnection.setWebhook({ id, body: { url: webhooks.url } });

    const post =
      (sender: string) =>
      (customerName: string, text?: string, extra = {}) =>
        platform.postMessage({
          body: {
            ...{ externalId: randomUUID(), channelId: channel.id, sender, text },
            ...{ customerName, customerHandle: `@${customerName}`, ...extra },
          },
        });
    return {
      ...{ id, name, admin, channel, apiKey, platform, webhooks },
      customerSays: post('customer'),
      aiSays: post('ai'),
      replies: () => webhooks.received.filter(({ type }) => type === 'reply.created'),
      counts: async () => (await api.overview.get({ id })).counts,
      alerts: async () => (await api.alerts.list({ id, query: { limit: 100 } })).items,
      hire: async (personName: string, role: Role = 'operator') => {
        const email = `${randomUUID().slice(0, 8)}@example.com`;
        await api.members.invite({ id, body: { email, role } });
        return this.signIn(email, personName);
      },
    };
  }

  /** Opens a socket that records all it hears. */
  async listen(
    person: { token: string },
    { installId, url = this.url }: { installId?: string; url?: string } = {},
  ) {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token: person.token, installId },
      forceNew: true,
      reconnectionDelay: 100,
      reconnectionDelayMax: 300,
    });
    this.onEnd(() => socket.close());
    const events: { name: string; record: unknown }[] = [];
    socket.onAny((name, record) => events.push({ name, record }));
    await new Promise<void>((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    return {
      socket,
      events,
      heard: (name: string) => events.filter((event) => event.name === name).map((e) => e.record),
      join: async (projectId: unknown) => (await socket.emitWithAck('project:join', projectId)).ok,
    };
  }

  /** A phone on the link, which confirms each push unless told not to. */
  async addPhone(
    person: Person,
    { confirms = true, installId = randomUUID(), url = this.url } = {},
  ) {
    const body = { platform: 'android', pushToken: 'link' };
    await person.api.notifications.registerDevice({ installId, body });
    const link = await this.listen(person, { installId, url });
    const confirmations: Promise<unknown>[] = [];
    link.socket.on('push', ({ receiptId }) => {
      if (!confirms) return;
      confirmations.push(this.visitor.notifications.confirmPush({ receiptId }).catch(() => {}));
    });
    return {
      ...link,
      installId,
      /** Every push sent so far: the round trip flushes any that is still on its way. */
      async pushes(): Promise<Push[]> {
        if (link.socket.connected) await link.join('');
        await Promise.all(confirmations);
        return link.heard('push') as Push[];
      },
    };
  }
}
