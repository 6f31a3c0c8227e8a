import type { Api, User } from '@shopbell/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand';

import { mayPass } from '../api/ApiError';
import { createApi } from '../api/httpClient';
import type { AccountDetails } from '../state/account';
import { requiredContext } from '../state/contexts';
import type { Shelf } from '../state/storage';

interface Login {
  serverUrl: string;
  token: string;
  user: User;
}

interface SessionState<Shift> {
  isRestored: boolean;
  serverUrl?: string;
  /** What runs while someone is signed in. */
  shift?: Shift;
  /** Whose session has just run out. */
  expiredEmail?: string;
}

const RETRY_SIGN_OUT_MS = 30_000;

/** Who is signed in on this device, across restarts. */
export class Session<Shift extends { end(): Promise<void> } = { end(): Promise<void> }> {
  readonly state = createStore<SessionState<Shift>>(() => ({ isRestored: false }));
  private readonly device: Shelf<string>;
  private readonly logins: Shelf<Login>;
  /** Sessions that were ended here and that the server has yet to hear of. */
  private readonly signOuts: Shelf<Omit<Login, 'user'>>;
  private login: Login | undefined;
  private signOutRetry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: Shelf,
    private readonly beginShift: (details: AccountDetails) => Promise<Shift>,
  ) {
    this.device = storage.shelf('device');
    this.logins = storage.shelf('login');
    this.signOuts = storage.shelf('signOuts');
  }

  /** For the calls that need no session. */
  get api(): Api {
    return createApi({ serverUrl: this.state.getState().serverUrl ?? '' });
  }

  async restore(fixedServerUrl: string | undefined): Promise<void> {
    const login = await this.logins.get('current');
    this.state.setState({ serverUrl: fixedServerUrl ?? (await this.device.get('serverUrl')) });
    if (login) await this.begin(login);
    this.state.setState({ isRestored: true });

    let inOrder = Promise.resolve();
    this.logins.watch((_, current) => {
      inOrder = inOrder.then(() => this.mirror(current));
    });

    const report = (): void => void this.reportSignOuts();
    onlineManager.subscribe(report);
    focusManager.subscribe(report);
    report();
  }

  async chooseServer(serverUrl: string): Promise<void> {
    await this.device.set('serverUrl', serverUrl);
    this.state.setState({ serverUrl });
  }

  async signIn(body: { email: string; code: string }): Promise<void> {
    const { serverUrl = '' } = this.state.getState();
    const login = { serverUrl, ...(await this.api.auth.signIn({ body })) };
    // Another tab of this browser may have signed in at the same moment.
    const replaced = await this.logins.get('current');
    if (replaced) await this.queueSignOut(replaced);
    await this.logins.set('current', login);
    await this.begin(login);
  }

  /** Takes effect on the device at once, online or not. */
  async signOut(): Promise<void> {
    const { login } = this;
    if (!login) return;
    await this.end(login);
    await this.queueSignOut(login);
    await this.shelfOf(login).clear();
    this.state.setState({ shift: undefined });
  }

  // What the account has stored stays, so its replies and drafts are there when it signs in again.
  private async expire(login: Login): Promise<void> {
    if (this.login !== login) return;
    await this.end(login);
    this.state.setState({ shift: undefined, expiredEmail: login.user.email });
  }

  /** Signs out or in as another tab of this browser has. */
  private async mirror(login: Login | undefined): Promise<void> {
    if (login?.token === this.login?.token) return;
    if (this.login) await this.end(this.login);
    this.state.setState({ shift: undefined });
    if (login) await this.begin(login);
  }

  private async begin(login: Login): Promise<void> {
    this.login = login;
    const { serverUrl, token, user } = login;
    const shift = await this.beginShift({
      credentials: { serverUrl, token, onExpired: () => void this.expire(login) },
      userAtSignIn: user,
      installId: await this.installId(),
      shelf: this.shelfOf(login),
    });
    this.state.setState({ shift, expiredEmail: undefined });
  }

  private async end({ token }: Login): Promise<void> {
    this.login = undefined;
    await this.state.getState().shift?.end();
    if ((await this.logins.get('current'))?.token === token) await this.logins.remove('current');
  }

  private shelfOf({ serverUrl, user }: Login): Shelf {
    return this.storage.shelf(`accounts/${encodeURIComponent(serverUrl)}/${user.id}`);
  }

  private async installId(): Promise<string> {
    const known = await this.device.get('installId');
    if (known) return known;
    const installId = newId();
    await this.device.set('installId', installId);
    return installId;
  }

  private async queueSignOut({ serverUrl, token }: Login): Promise<void> {
    await this.signOuts.set(newId(), { serverUrl, token });
    void this.reportSignOuts();
  }

  private async reportSignOuts(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    for (const [key, credentials] of await this.signOuts.entries()) {
      const failure = await createApi(credentials)
        .auth.signOut()
        .catch((error: unknown) => error);
      if (!mayPass(failure)) {
        await this.signOuts.remove(key);
      } else {
        clearTimeout(this.signOutRetry);
        this.signOutRetry = setTimeout(() => void this.reportSignOuts(), RETRY_SIGN_OUT_MS);
      }
    }
  }
}

export const [SessionContext, useSession] =
  requiredContext<Pick<Session, 'api' | 'chooseServer' | 'signIn' | 'signOut'>>('session');
