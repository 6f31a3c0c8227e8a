import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { startRuntime } from '../../apps/mobile/src/runtime';
import { browserCapabilities } from '../../apps/mobile/web/browserCapabilities';
import { mountApp } from '../../apps/mobile/web/mountApp';
import { createFrameTray } from './frameTray';
import { installNetworkSwitch } from './networkSwitch';
import { installOwnHistory } from './ownHistory';

// Such as playground/phones/1. It also names everything that this phone stores.
const basePath = location.pathname.split('/').slice(1, 4).join('/');
const home = `/${basePath}/`;

installOwnHistory(home, `${basePath}/address`);
const network = installNetworkSwitch(`${basePath}/isOnline`);
const tray = createFrameTray();
const runtime = startRuntime({
  ...browserCapabilities(),
  basePath,
  storage: createAsyncStorage(basePath),
  watchNetwork: network.watch,
  tray,
  // Both rest on the origin's one service worker, which belongs to the app at /app/.
  webPush: undefined,
  updates: undefined,
});
mountApp(runtime);
await runtime.ready;

const { session } = runtime;
const account = () => session.state.getState().shift?.account;

window.remoteControl = {
  status: () => ({
    email: account()?.userAtSignIn.email,
    projectId: account() && /\/projects\/([\da-f-]{36})/.exec(location.pathname)?.[1],
    isOnline: network.isOnline(),
    notifications: tray.entries(),
  }),
  async signIn(login) {
    await session.signOut();
    history.replaceState(null, '', home);
    await session.signIn(login);
  },
  setOnline: network.setOnline,
  tap: tray.tap,
  openProject: (id) => location.replace(`${home}projects/${id}/overview`),
};
