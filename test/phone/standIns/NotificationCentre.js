import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

// What Notifee's native half says to its JavaScript half.
const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const [PRESS, ACTION_PRESS] = [1, 2];
// Android reports "denied" before it has asked.
const AUTHORIZATION = { unasked: isAndroid ? 0 : -1, denied: 0, granted: 1 };

/**
 * The system's notifications, standing in for Notifee's native half only. Its JavaScript half is
 * the real one, so all that the app hands over has passed Notifee's own validators.
 */
export class NotificationCentre {
  permission = 'unasked';
  answerToPrompt = 'granted';
  prompts = 0;
  sounds = 0;
  channels = new Map();
  blockedChannels = new Set();
  categories = [];
  openedSettings = [];
  isBatteryOptimised = true;
  /** The notification of the foreground service, while that runs. */
  service;
  /** The running app's React Native. */
  app;
  #entries = new Map();
  #launchedBy = null;
  #tasks = new Map();

  get tray() {
    return [...this.#entries.values()];
  }

  serve(app) {
    this.app = app;
    this.service = undefined;
    app.NativeModules.NotifeeApiModule = this.#nativeModule();
    app.Linking.openSettings = async () => this.openedSettings.push('app');
    jest
      .spyOn(app.AppRegistry, 'registerHeadlessTask')
      .mockImplementation((name, provide) => this.#tasks.set(name, provide));
  }

  tap(actionTitle) {
    const notification = this.tray.at(-1);
    const pressAction = this.#pressActionOf(notification, actionTitle);
    this.#entries.delete(notification.id);

    const detail = { notification, pressAction };
    const event = { type: actionTitle ? ACTION_PRESS : PRESS, detail };
    if (!this.app) this.#launchedBy = detail;
    else if (this.app.AppState.currentState === 'active')
      this.app.DeviceEventEmitter.emit(EVENT, event);
    else if (isAndroid) void this.#tasks.get(EVENT)()(event);
    else this.app.DeviceEventEmitter.emit(`${EVENT}-background`, event);
  }

  #pressActionOf({ android, ios }, actionTitle) {
    const named = (actions = []) => actions.find(({ title }) => title === actionTitle);
    if (isAndroid) {
      const pressAction = (actionTitle ? named(android.actions) : android)?.pressAction;
      if (pressAction?.launchActivity) return pressAction;
    } else {
      if (!actionTitle) return { id: 'default' };
      const action = named(this.categories.find(({ id }) => id === ios.categoryId)?.actions);
      if (action?.foreground) return { id: action.id };
    }
    throw new Error('This tap would not open the app.');
  }

  #display(notification) {
    const { id, android, ios } = notification;
    const channel = this.channels.get(android?.channelId);
    if (isAndroid && !channel) throw new Error(`There is no channel ${android.channelId}.`);
    if (android?.asForegroundService) return this.#startService(notification);
    if (this.permission !== 'granted' || this.blockedChannels.has(channel?.id)) return;

    this.#entries.set(id, notification);
    const isOpen = this.app.AppState.currentState === 'active';
    const isHeard = isAndroid
      ? channel.sound
      : ios.sound && (!isOpen || ios.foregroundPresentationOptions.sound);
    if (isHeard) this.sounds += 1;
  }

  // The service lasts as long as the task that the app registered for it.
  #startService(notification) {
    this.service = notification;
    const task = this.#tasks.get(SERVICE_TASK)();
    void task({ notification }).then(() => (this.service = undefined));
  }

  #nativeModule() {
    const settings = async () => ({ authorizationStatus: AUTHORIZATION[this.permission] });
    const createChannel = async (channel) => this.channels.set(channel.id, channel);
    const cancel = async (id) => this.#entries.delete(id);
    return {
      ANDROID_API_LEVEL: 36,
      addListener() {},
      removeListeners() {},
      createChannel,
      createChannels: async (channels) => channels.forEach(createChannel),
      isChannelBlocked: async (id) => this.blockedChannels.has(id),
      setNotificationCategories: async (categories) => (this.categories = categories),
      getNotificationSettings: settings,
      requestPermission: () => {
        this.prompts += 1;
        if (this.permission === 'unasked') this.permission = this.answerToPrompt;
        return settings();
      },
      displayNotification: async (notification) => this.#display(notification),
      getDisplayedNotifications: async () =>
        [...this.tray, this.service].filter(Boolean).map((notification) => ({ notification })),
      cancelNotification: cancel,
      cancelAllNotificationsWithIds: async (ids) => ids.forEach(cancel),
      // As at its worst on a phone, it gives the same answer on every later launch.
      getInitialNotification: async () => this.#launchedBy,
      stopForegroundService: async () => (this.service = undefined),
      isBatteryOptimizationEnabled: async () => this.isBatteryOptimised,
      openBatteryOptimizationSettings: async () => this.openedSettings.push('battery'),
      openNotificationSettings: async (channelId) => this.openedSettings.push(channelId ?? 'app'),
    };
  }
}
