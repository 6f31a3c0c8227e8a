import type { Push } from '@shopbell/contracts';
import { focusManager } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import { mayPass } from '../api/ApiError';
import {
  allowsUpdates,
  type Capabilities,
  type Permission,
  type PushChannel,
  type Unsubscribe,
} from '../native/capabilities';
import type { Account } from '../state/account';
import { requiredContext } from '../state/contexts';
import type { Shelf } from '../state/storage';
import { createLinkChannel } from './linkChannel';
import type { Taps } from './taps';

export interface PagerState {
  permission?: Permission;
  /** What the server sends to. Undefined until it has heard of this device. */
  pushToken?: string;
  isOnDuty: boolean;
  isBatteryRestricted: boolean;
  /** The push to show inside the open app. */
  banner?: Push;
}

const RETRY_REGISTRATION_MS = 10_000;

/** Keeps this device reachable for one account. It needs no screen. */
export class Pager {
  readonly state = createStore<PagerState>(() => ({ isOnDuty: false, isBatteryRestricted: false }));
  private readonly link: PushChannel;
  private readonly webPush: PushChannel | undefined;
  private readonly channels: PushChannel[];
  private readonly memory: Shelf<string>;
  private readonly mutedTags = new Set<string>();
  private stops: Unsubscribe[] = [];
  private refreshing = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly account: Account,
    private readonly device: Capabilities,
    readonly taps: Taps,
  ) {
    this.link = createLinkChannel(account, device.tray);
    this.webPush = device.webPush?.(account.api);
    this.channels = this.webPush ? [this.webPush, this.link] : [this.link];
    this.memory = account.shelf.shelf('pager');
  }

  start(): void {
    this.stops = this.channels.flatMap((channel) => [
      channel.onMessage((push) => this.announce(push)),
      channel.onOpen((tap) => {
        this.hideBanner(tap.push.tag);
        void this.taps.report(tap);
      }),
    ]);
    // The user may be back from the system's settings.
    this.stops.push(focusManager.subscribe((isFocused) => isFocused && void this.refresh()));
    this.account.link.socket.on('connect', () => void this.refresh());
    void this.refresh();
  }

  /** After this nothing more arrives for the account, even if the server cannot be told. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retry);
    this.stops.forEach((stop) => stop());
    const unsubscribing = this.channels.map((channel) => channel.unregister?.());
    await Promise.allSettled([...unsubscribing, this.device.duty?.stop()]);
    await Promise.allSettled([
      this.device.tray.remove(() => true),
      this.memory.remove('pushToken'),
    ]);
  }

  async askPermission(): Promise<void> {
    await this.device.tray.requestPermission();
    await this.refresh();
  }

  async setOnDuty(isWanted: boolean): Promise<void> {
    await this.memory.set('duty', isWanted ? 'on' : 'off');
    await this.followDuty();
  }

  hideBanner(tag: string): void {
    if (this.state.getState().banner?.tag === tag) this.state.setState({ banner: undefined });
  }

  /** What is already on screen needs no banner. */
  muteBanner(tag: string): Unsubscribe {
    this.hideBanner(tag);
    this.mutedTags.add(tag);
    return () => void this.mutedTags.delete(tag);
  }

  /** Rereads the permission and registers with the server. Calls run one after another. */
  refresh(): Promise<void> {
    this.refreshing = this.refreshing
      .then(async () => {
        clearTimeout(this.retry);
        if (this.isStopped) return;
        this.state.setState({ permission: await this.device.tray.permission() });
        await Promise.all([this.followDuty(), this.register()]);
      })
      .catch(() => {
        if (this.isStopped) return;
        this.retry = setTimeout(() => void this.refresh(), RETRY_REGISTRATION_MS);
      });
    return this.refreshing;
  }

  private announce(push: Push): void {
    const { banner } = this.state.getState();
    const wouldHideHandoff = banner?.type === 'handoff' && push.type !== 'handoff';
    if (push.action === 'withdraw' || this.mutedTags.has(push.tag)) this.hideBanner(push.tag);
    else if (push.type !== 'test' && !wouldHideHandoff && focusManager.isFocused()) {
      this.state.setState({ banner: push });
    }
  }

  private async followDuty(): Promise<void> {
    const { duty } = this.device;
    if (!duty) return;
    const isWanted = (await this.memory.get('duty')) !== 'off';
    const { permission, isOnDuty: wasOnDuty } = this.state.getState();
    const isOnDuty = isWanted && allowsUpdates(permission) && !this.isStopped;
    if (isOnDuty !== wasOnDuty) await (isOnDuty ? duty.start() : duty.stop());
    this.state.setState({ isOnDuty, isBatteryRestricted: await duty.isBatteryRestricted() });
  }

  private async register(): Promise<void> {
    if (!this.account.link.socket.connected) return;
    const linkToken = await this.link.register();
    // A lost request says nothing about Web Push, and the link would not ring once the app is closed.
    const fallBack = (error: unknown): Promise<void> =>
      mayPass(error) ? Promise.reject(error) : this.switchTo(linkToken);

    // Subscribing can take seconds, so the device is first made reachable the way it last was.
    const lastToken = (await this.memory.get('pushToken')) ?? linkToken;
    const isAllowed = this.state.getState().permission === 'granted';
    await this.offer(isAllowed ? lastToken : linkToken).catch(fallBack);

    if (!this.webPush || !isAllowed || this.isStopped) return;
    await this.webPush
      .register()
      .then((token) => this.switchTo(token))
      .catch(fallBack);
  }

  private async switchTo(pushToken: string): Promise<void> {
    if (pushToken !== this.state.getState().pushToken) await this.offer(pushToken);
  }

  private async offer(pushToken: string): Promise<void> {
    const { api, installId } = this.account;
    if (this.isStopped) return;
    const body = { platform: this.device.platform, pushToken };
    await api.notifications.registerDevice({ installId, body });
    this.state.setState({ pushToken });
    if (!this.isStopped) await this.memory.set('pushToken', pushToken);
  }
}

export const [PagerContext, usePager] = requiredContext<Pager>('pager');

export function usePagerState(): PagerState {
  return useStore(usePager().state);
}
