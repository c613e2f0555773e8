import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { renderScreenBoundary } from '../components/app/ScreenBoundary';
import { useAppStore } from '../hooks/useStore';
import { DogDetailScreen } from '../screens/DogDetailScreen';
import { DogFormScreen } from '../screens/DogFormScreen';
import { DraftsScreen } from '../screens/DraftsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { OpeningBalanceScreen } from '../screens/OpeningBalanceScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { RunFormScreen } from '../screens/RunFormScreen';
import { TimerScreen } from '../screens/TimerScreen';
import { selectActiveTimer } from '../store/selectors';
import type { ActiveTimer } from '../store/timerSlice';
import { colors } from '../theme/tokens';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

export function RootNavigator({ onReady }: { onReady?: () => void }): ReactNode {
  const store = useAppStore();
  const [initialState] = useState(() => getInitialState(selectActiveTimer(store.getState())));
  return (
    <NavigationContainer theme={THEME} initialState={initialState} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="DogForm" component={DogFormScreen} />
        <Stack.Screen name="DogDetail" component={DogDetailScreen} />
        <Stack.Screen name="RunForm" component={RunFormScreen} />
        {/* A thumb that slides on a timer button must not start a swipe back. */}
        <Stack.Screen name="Timer" component={TimerScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="OpeningBalance" component={OpeningBalanceScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Reopens a run that was being timed or completed when the app was killed. */
function getInitialState(timer: ActiveTimer | null): InitialState | undefined {
  if (!timer) return undefined;
  const route =
    timer.stopwatch.stoppedAtMs === null ? { name: 'Timer' } : { name: 'RunForm', params: { mode: 'timed' } };
  return { index: 1, routes: [{ name: 'Home' }, route] };
}
