// The production entry point: hands the real services to App.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as ExpoIap from 'expo-iap';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { SystemDatePicker } from './components/form/SystemDatePicker';
import { loadPhoneLinkModule } from './modules/watch-link';
import { deviceFiles } from './services/deviceFiles';
import { expoDevice } from './services/expoDevice';
import { createNativeWatchLink } from './services/nativeWatchLink';
import type { Services } from './services/services';
import { createStoreBilling } from './services/storeBilling';

const services: Services = {
  storage: AsyncStorage,
  watchLink: createNativeWatchLink(loadPhoneLinkModule()),
  billing: createStoreBilling(ExpoIap),
  files: deviceFiles,
  device: expoDevice,
  DatePicker: SystemDatePicker,
  createId: randomUUID,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
