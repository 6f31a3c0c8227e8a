import { pushOfAlert, testPush } from './pushes';

export const LOCAL_TOKEN = 'local';

/** A `PushChannel` that no server sends to: it raises notifications from `alert:created` itself. */
export class LocalPushChannel {
  #handlers = new Set();
  #isRegistered = false;

  constructor(events, tray) {
    this.tray = tray;
    events.on('alert:created', (alert) => this.trigger(pushOfAlert(alert)));
  }

  async register() {
    this.#isRegistered = true;
    return LOCAL_TOKEN;
  }

  async unregister() {
    this.#isRegistered = false;
  }

  onMessage(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  onOpen(handler) {
    return this.tray.onTap(handler);
  }

  async trigger(push = testPush()) {
    if (!this.#isRegistered) return;
    this.#handlers.forEach((handler) => handler(push));
    await this.tray.show(push);
  }
}
