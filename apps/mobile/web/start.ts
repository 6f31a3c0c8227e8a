import { startRuntime } from '../src/runtime';
import { browserCapabilities } from './browserCapabilities';
import { mountApp } from './mountApp';

mountApp(startRuntime(browserCapabilities()));
