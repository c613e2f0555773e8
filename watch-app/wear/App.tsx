// The Wear OS app. It takes its services as props, so the same code runs on a watch and in a browser.

import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { WatchFace } from './components/WatchFace';
import { getStatusText } from './domain/displayText';
import { selectScreen } from './domain/screen';
import { useIsInputEnabled } from './hooks/useIsInputEnabled';
import { DoneScreen } from './screens/DoneScreen';
import { PickDogScreen } from './screens/PickDogScreen';
import { ReadyScreen } from './screens/ReadyScreen';
import { RunningScreen } from './screens/RunningScreen';
import type { ScreenProps } from './screens/screenProps';
import type { WearServices } from './services/wearServices';
import { createWatchStore } from './store/watchStore';

export function App({ services }: { services: WearServices }): ReactElement {
  const [{ subscribe, getState, dispatch }] = useState(() => createWatchStore(services));
  const { session, dogs, outboxCount, hasWriteFailed } = useSyncExternalStore(subscribe, getState);
  const screen = selectScreen(session, dogs);
  const isInputEnabled = useIsInputEnabled(screen.name);
  const screenProps: ScreenProps = {
    statusText: getStatusText(session.run, outboxCount, hasWriteFailed),
    dispatch,
  };

  return (
    <WatchFace isInputEnabled={isInputEnabled}>
      {screen.name === 'pickDog' && <PickDogScreen dogs={dogs} {...screenProps} />}
      {screen.name === 'ready' && (
        <ReadyScreen
          dogName={screen.dog.name}
          selectedKind={session.kind}
          onStart={() => dispatch({ type: 'start', dog: screen.dog, watchRunId: services.createRunId() })}
          {...screenProps}
        />
      )}
      {screen.name === 'running' && (
        <RunningScreen run={screen.run} keepScreenOn={services.keepScreenOn} {...screenProps} />
      )}
      {screen.name === 'done' && <DoneScreen run={screen.run} {...screenProps} />}
    </WatchFace>
  );
}
