// The root component: loads the fonts and the stored log, then mounts the providers and navigation.

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import memoize from 'lodash/memoize';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ReadFailureSheet } from './components/app/ReadFailureSheet';
import { WriteFailureBanner } from './components/app/WriteFailureBanner';
import { ServicesContext } from './contexts/ServicesContext';
import { UpgradeProvider } from './contexts/UpgradeContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { connectBilling } from './store/billingSync';
import { openStore, type AppStore } from './store/store';
import { connectWatch } from './store/watchSync';
import { colors } from './theme/tokens';

interface AppProps {
  services: Services;
  onReady?: () => void;
}

// One store per process: Android can remount App, and two stores would overwrite each other's pages.
const getConnectedStore = memoize(async (services: Services): Promise<AppStore> => {
  const store = await openStore(services.storage, services.createId);
  connectWatch(store, services.watchLink);
  connectBilling(store, services.billing);
  return store;
});

export function App({ services, onReady }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void getConnectedStore(services).then(setStore);
  }, [services]);
  if (!store || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView role="main" style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <UpgradeProvider>
                <WriteFailureBanner>
                  <RootNavigator onReady={onReady} />
                </WriteFailureBanner>
                <ReadFailureSheet />
              </UpgradeProvider>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
