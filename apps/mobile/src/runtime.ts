import { Session } from './auth/session';
import type { Capabilities } from './native/capabilities';
import { IncomingLinks } from './navigation/incomingLinks';
import { Pager } from './notifications/pager';
import { Taps } from './notifications/taps';
import { forgetLostProjects } from './projects/forgetLostProjects';
import { startReplies, type Replies } from './replies/replies';
import { openAccount, type Account, type AccountDetails } from './state/account';
import { watchConnectivity } from './state/connectivity';
import { Shelf } from './state/storage';

/** Everything that runs while one person is signed in. */
export interface Shift {
  account: Account;
  replies: Replies;
  pager: Pager;
  end(): Promise<void>;
}

export interface Runtime {
  capabilities: Capabilities;
  session: Session<Shift>;
  links: IncomingLinks;
  /** Settles once what the device has stored is loaded. */
  ready: Promise<void>;
}

/** Wires the app together outside React, so that it rings with no screen mounted. */
export function startRuntime(capabilities: Capabilities): Runtime {
  const { tray } = capabilities;
  const storage = new Shelf(capabilities.storage);
  watchConnectivity(capabilities);

  // Heard before anyone is signed in, so that a tap survives signing in.
  const taps = new Taps(storage.shelf('taps'));
  tray.onTap((tap) => void taps.report(tap));

  async function beginShift(details: AccountDetails): Promise<Shift> {
    const account = await openAccount(details);
    const replies = await startReplies(account, tray);
    const pager = new Pager(account, capabilities, taps);
    forgetLostProjects(account, tray);
    pager.start();
    account.link.open();

    async function end(): Promise<void> {
      account.close();
      replies.stop();
      await pager.stop();
    }
    return { account, replies, pager, end };
  }

  const session = new Session(storage, beginShift);
  const ready = session.restore(capabilities.serverUrl);
  return { capabilities, session, links: new IncomingLinks(), ready };
}
