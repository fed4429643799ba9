import { Platform } from 'react-native';

import { startApp } from '@/app/startApp';

import { submitOnReturn } from './browserKeyboard';
import { applyBrowserStyles } from './browserStyles';
import { createDevAdapters } from './createDevAdapters';
import { createDevTools } from './devTools';
import { createDevRoot } from './menu/DevRoot';

const adapters = createDevAdapters();
const devTools = createDevTools(adapters, () => loadServices());

if (Platform.OS === 'web') {
  applyBrowserStyles();
  submitOnReturn();
  // End-to-end tests drive the stand-ins through this global.
  Object.assign(globalThis, { devTools });
}

const loadServices = startApp(adapters, createDevRoot(devTools));
