import { Linking } from 'react-native';

import type { Unsubscribe } from '../native/capabilities';

export const LINK_PREFIX = 'shopbell://';

/** On a phone, keeps a link until there is a navigator to follow it. A browser has its address bar. */
export class IncomingLinks {
  private held: Promise<string | null | undefined> | string | null = Linking.getInitialURL();
  private follower: ((url: string) => void) | undefined;

  constructor() {
    Linking.addEventListener('url', ({ url }) => (this.follower ?? this.hold)(url));
  }

  readonly hold = (url: string): void => {
    this.held = url;
  };

  readonly takeHeld = async (): Promise<string | null | undefined> => {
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
