import type { Push } from '@shopbell/contracts';

import type { Tap } from '../../apps/mobile/src/native/capabilities';

export interface PhoneStatus {
  /** Of whoever is signed in. */
  email?: string;
  projectId?: string;
  isOnline: boolean;
  notifications: Push[];
}

/** How the playground's page works a phone from outside its frame. */
export interface RemoteControl {
  status(): PhoneStatus;
  signIn(login: { email: string; code: string }): Promise<void>;
  setOnline(isOnline: boolean): void;
  tap(tap: Tap): void;
  openProject(id: string): void;
}

declare global {
  interface Window {
    /** Set in a phone's frame once its app has started. */
    remoteControl?: RemoteControl;
  }
}
