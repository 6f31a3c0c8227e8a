import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';

import { NotificationCentre } from '../standIns/NotificationCentre';
import { narrowToHermes } from './hermes';

const SETTLE = { renders: 16, msBetween: 20 };

// React Native refuses text outside a Text, which the test renderer lets pass.
function strayTextIn(tree) {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : strayTextIn(node.children);
  });
}

/** A phone with Shopbell installed. What the system keeps, this keeps from one launch to the next. */
export class Phone {
  notifications = new NotificationCentre();
  storage = createAsyncStorage(randomBytes(8).toString('hex'));
  isOnline = true;
  /** How often Back has left the app. */
  exits = 0;

  constructor(server) {
    this.server = server;
  }

  get screen() {
    return this.testing.screen;
  }

  /** Kills the app if it is running, and starts it with nothing in memory. */
  async launch({ link, entry = () => require('../../../apps/mobile/index') } = {}) {
    this.kill();
    this.#provideSystem();
    this.testing = require('@testing-library/react-native/pure');
    this.registerComponent = jest.spyOn(this.native.AppRegistry, 'registerComponent');
    entry(this.server);
    await this.openWindow(link);
  }

  kill() {
    jest.clearAllTimers();
    jest.resetModules();
    this.server.emitter.forgetSockets();
    this.notifications.app = undefined;
  }

  async openWindow(link = null) {
    this.launchLink = link;
    const [[name, provideRoot]] = this.registerComponent.mock.calls;
    // MainActivity and AppDelegate ask for it by this name.
    expect(name).toBe('Shopbell');
    this.#setAppState('active');
    this.testing.render(require('react').createElement(provideRoot()));
    await this.settle();
  }

  /** On Android the app runs on after its window is swiped away. */
  async closeWindow() {
    await this.leaveApp();
    this.screen.unmount();
  }

  /** Lets something happen, and then the requests, timers and renders that follow from it. */
  async settle(happening) {
    const { act } = this.testing;
    const outcome = await act(async () => happening?.());
    for (let render = 0; render < SETTLE.renders; render += 1) {
      await act(() => jest.advanceTimersByTimeAsync(SETTLE.msBetween));
    }
    expect(strayTextIn(this.screen.toJSON())).toEqual([]);
    return outcome;
  }

  press(name, role = 'button') {
    this.testing.fireEvent.press(this.screen.getByRole(role, { name }));
    return this.settle();
  }

  type(label, text) {
    this.testing.fireEvent.changeText(this.screen.getByLabelText(label), text);
    return this.settle();
  }

  pressBack() {
    return this.settle(() => this.native.DeviceEventEmitter.emit('hardwareBackPress'));
  }

  openLink(url) {
    return this.settle(() => this.events.emit('url', { url }));
  }

  leaveApp() {
    return this.settle(() => this.#setAppState('background'));
  }

  returnToApp() {
    return this.settle(() => this.#setAppState('active'));
  }

  setOnline(isConnected) {
    this.isOnline = isConnected;
    return this.settle(() => this.events.emit('network', { isConnected }));
  }

  /** Taps the newest entry in the tray, or one of its actions. */
  async tapNotification(actionTitle) {
    const tap = () => this.notifications.tap(actionTitle);
    if (this.notifications.app) return this.settle(tap).then(() => this.returnToApp());
    tap();
    return this.launch();
  }

  #setAppState(state) {
    if (this.native.AppState.currentState === state) return;
    this.native.AppState.currentState = state;
    this.events.emit('change', state);
  }

  #provideSystem() {
    const events = (this.events = new EventEmitter());
    function addEventListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    }

    narrowToHermes();
    this.native = require('react-native');
    const { AppState, BackHandler, Linking, NativeModules } = this.native;
    Object.assign(AppState, { addEventListener, currentState: 'background' });
    Object.assign(Linking, { addEventListener, getInitialURL: async () => this.launchLink });
    BackHandler.exitApp = () => (this.exits += 1);
    this.notifications.serve(this.native);

    // Without this hook the library takes Jest for a remote debugger, and does not ask the system.
    globalThis.nativeCallSyncHook = () => {};
    NativeModules.RNGetRandomValues = {
      getRandomBase64: (length) => randomBytes(length).toString('base64'),
    };

    globalThis.fetch = async (url, request) => {
      if (!this.isOnline) throw new TypeError('Network request failed');
      return this.server.fetch(url, request);
    };
    jest.doMock('socket.io-client', () => ({ io: this.server.emitter.io }));
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      createAsyncStorage: () => this.storage,
    }));
    jest.doMock('@react-native-community/netinfo', () => ({
      configure() {},
      addEventListener: (listener) => {
        listener({ isConnected: this.isOnline });
        return addEventListener('network', listener).remove;
      },
    }));
  }
}
