import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './src/App';
import { phoneCapabilities } from './src/native/phone/phoneCapabilities';
import { startRuntime } from './src/runtime';

const runtime = startRuntime(phoneCapabilities());

AppRegistry.registerComponent('Shopbell', () => {
  runtime.links.readLaunchLink();
  return () => createElement(App, { runtime });
});
