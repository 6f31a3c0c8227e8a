import type { DeviceStorage, Unsubscribe } from '../native/capabilities';

/** JSON values under a common prefix, one to a key. */
export class Shelf<Value = never> {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix = '',
  ) {}

  shelf<Inner = never>(name: string): Shelf<Inner> {
    return new Shelf(this.storage, `${this.prefix}${name}/`);
  }

  async get(key: string): Promise<Value | undefined> {
    const json = await this.storage.getItem(this.prefix + key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  }

  set(key: string, value: Value): Promise<void> {
    return this.storage.setItem(this.prefix + key, JSON.stringify(value));
  }

  remove(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  async entries(): Promise<[key: string, value: Value][]> {
    const stored = await this.storage.getMany(await this.fullKeys());
    return Object.entries(stored).flatMap(([key, json]) =>
      json === null ? [] : [[key.slice(this.prefix.length), JSON.parse(json) as Value]],
    );
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await this.fullKeys());
  }

  /** Tells of what another tab of this browser sets or removes here. */
  watch(handler: (key: string, value: Value | undefined) => void): Unsubscribe {
    const stop = this.storage.onChangeElsewhere?.((fullKey) => {
      if (!fullKey.startsWith(this.prefix)) return;
      const key = fullKey.slice(this.prefix.length);
      void this.get(key).then((value) => handler(key, value));
    });
    return () => stop?.();
  }

  private async fullKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
