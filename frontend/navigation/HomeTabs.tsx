import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { renderScreenBoundary } from '../components/app/ScreenBoundary';
import { NewRunSheet } from '../components/runs/NewRunSheet';
import { BottomBar, type TabIcons } from '../components/ui/BottomBar';
import { CompareScreen } from '../screens/CompareScreen';
import { DogsScreen } from '../screens/DogsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();
const TAB_ICONS: TabIcons = {
  Dogs: ['paw', 'paw-outline'],
  Stats: ['stats-chart', 'stats-chart-outline'],
  Compare: ['podium', 'podium-outline'],
  Settings: ['settings', 'settings-outline'],
};

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={renderScreenBoundary}
      tabBar={(barProps) => <HomeBar {...barProps} />}
    >
      <Tabs.Screen name="Dogs" component={DogsScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Compare" component={CompareScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function HomeBar(barProps: BottomTabBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <BottomBar
        {...barProps}
        icons={TAB_ICONS}
        centreLabel="New run"
        onCentrePress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewRunSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
