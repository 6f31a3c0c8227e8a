import { Linking } from 'react-native';

import type { Unsubscribe } from '../native/capabilities';

export const LINK_PREFIX = 'shopbell://';

/** On a phone, keeps a link until there is a navigator to follow it. A browser has its address bar. */
export class IncomingLinks {
  private held: Promise<string | null> | string | null = null;
  private follower: ((url: string) => void) | undefined;

  constructor() {
    Linking.addEventListener('url', ({ url }) => (this.follower ?? this.hold)(url));
  }

  /** For each new window. Android can open one on a running app, with no event for its link. */
  readLaunchLink(): void {
    const { held } = this;
    this.held = Linking.getInitialURL().then((url) => url ?? held);
  }

  readonly hold = (url: string): void => {
    this.held = url;
  };

  readonly takeHeld = async (): Promise<string | null> => {
    const { held } = this;
    this.held = null;
    return held;
  };

  readonly follow = (follower: (url: string) => void): Unsubscribe => {
    this.follower = follower;
    return () => {
      this.follower = undefined;
    };
  };
}
