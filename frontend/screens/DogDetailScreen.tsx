import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MissingRecord } from '../components/app/MissingRecord';
import { ShowRunList } from '../components/runs/ShowRunList';
import { TrainingRunList } from '../components/runs/TrainingRunList';
import { BottomBar, type TabIcons } from '../components/ui/BottomBar';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { getShortName } from '../domain/dog';
import { useAppSelector } from '../hooks/useStore';
import type { DogTabParams, StackScreenProps } from '../navigation/routes';
import { selectDog, selectDogRuns, selectProgress } from '../store/selectors';

const Tabs = createBottomTabNavigator<DogTabParams>();
const TAB_ICONS: TabIcons = { Show: ['trophy', 'trophy-outline'], Training: ['barbell', 'barbell-outline'] };

export function DogDetailScreen({ navigation, route }: StackScreenProps<'DogDetail'>): ReactNode {
  const { dogId } = route.params;
  const dog = useAppSelector((state) => selectDog(state, dogId));
  const runs = useAppSelector((state) => selectDogRuns(state, dogId));
  const progress = useAppSelector((state) => selectProgress(state, dogId));
  if (!dog || !progress) return <MissingRecord noun="dog" />;

  /** Show is the tab that opens first, so it says nothing about the kind of run. */
  function openRunForm(tabName: string | undefined): void {
    navigation.navigate('RunForm', {
      mode: 'new',
      dogId,
      kind: tabName === 'Training' ? 'training' : undefined,
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={getShortName(dog)}
        action={
          <IconButton
            icon="create-outline"
            label="Edit dog"
            onPress={() => navigation.navigate('DogForm', { dogId })}
          />
        }
      />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(barProps) => (
          <BottomBar
            {...barProps}
            icons={TAB_ICONS}
            centreLabel="Add run"
            onCentrePress={() => openRunForm(barProps.state.routeNames[barProps.state.index])}
          />
        )}
      >
        <Tabs.Screen name="Show">
          {() => <ShowRunList dog={dog} runs={runs} progress={progress} />}
        </Tabs.Screen>
        <Tabs.Screen name="Training">
          {() => <TrainingRunList dog={dog} runs={runs} progress={progress} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
