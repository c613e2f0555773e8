// Runs the JSON scenarios that the Apple Watch app also passes. docs/watch-protocol.md describes their format.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseWatchMessage, type WatchDog, type WatchMessage } from '../../frontend/domain/watchMessage';
import { formatElapsedTime, getStatusText } from '../../watch-app/wear/domain/displayText';
import { selectScreen } from '../../watch-app/wear/domain/screen';
import { getUndoTarget, type SessionAction } from '../../watch-app/wear/domain/session';
import { createWatchStore } from '../../watch-app/wear/store/watchStore';
import setup from '../fixtures/watch/setup.json';
import { createTestSimulator } from '../support/watchFixture';

const SCENARIO_DIRECTORY = path.join(__dirname, '../fixtures/watch/scenarios');

interface Step {
  action: SessionAction['type'] | 'wait' | 'relaunch' | 'receiveDogs' | 'acknowledgeAll';
  atMs?: number;
  holdMs?: number;
  repeatCount?: number;
  dogs?: WatchDog[];
  expected?: Record<string, string>;
}

interface Scenario {
  name: string;
  steps: Step[];
  expectedMessages: WatchMessage[];
}

function createScenarioRunner() {
  const simulator = createTestSimulator();
  const enqueueRun = jest.spyOn(simulator.wearLink, 'enqueueRun');
  const playHaptic = jest.fn();
  let startCount = 0;
  let store = launchStore();

  function launchStore() {
    const launchedStore = createWatchStore({ link: simulator.wearLink, playHaptic });
    launchedStore.subscribe(() => undefined);
    return launchedStore;
  }

  function connectBriefly(dogs?: WatchDog[]) {
    simulator.setInRange(true);
    if (dogs) simulator.phoneLink.sendDogs(dogs);
    simulator.setInRange(false);
  }

  function performStep({ action, atMs, holdMs = 0, ...fields }: Step) {
    const pressedAtMs = atMs === undefined ? Date.now() : setup.epochMs + atMs;
    jest.setSystemTime(pressedAtMs + holdMs);
    playHaptic.mockClear();

    if (action === 'relaunch') {
      store = launchStore();
    } else if (action === 'receiveDogs' || action === 'acknowledgeAll') {
      connectBriefly(fields.dogs);
    } else if (action === 'start') {
      const { dogs, session } = store.getState();
      const dog = dogs.find(({ id }) => id === session.dogId)!;
      store.dispatch({ type: 'start', dog, watchRunId: `run-${++startCount}` });
    } else if (action !== 'wait') {
      store.dispatch({ type: action, pressedAtMs, ...fields } as SessionAction);
    }
  }

  function getOutputs() {
    const { session, dogs, outboxCount, hasWriteFailed } = store.getState();
    return {
      screen: selectScreen(session, dogs).name,
      clock: session.run ? formatElapsedTime(session.run, Date.now()) : 'none',
      status: getStatusText(session.run, outboxCount, hasWriteFailed) ?? 'none',
      undo: (session.run && getUndoTarget(session.run, Date.now())) ?? 'none',
      haptic: playHaptic.mock.lastCall?.[0] ?? 'none',
    };
  }

  connectBriefly(setup.dogs);
  return {
    performStep,
    getOutputs,
    getSentMessages: () => enqueueRun.mock.calls.map(([, json]) => parseWatchMessage(json)),
  };
}

beforeEach(() => jest.useFakeTimers({ now: setup.epochMs }));
afterEach(() => jest.useRealTimers());

describe.each(readdirSync(SCENARIO_DIRECTORY))('%s', (fileName) => {
  const scenarios: Scenario[] = JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, fileName), 'utf8'));

  it.each(scenarios)('$name', ({ steps, expectedMessages }) => {
    const runner = createScenarioRunner();
    for (const [stepIndex, step] of steps.entries()) {
      for (let count = 0; count < (step.repeatCount ?? 1); count++) runner.performStep(step);
      expect({ stepIndex, ...runner.getOutputs() }).toMatchObject({ stepIndex, ...step.expected });
    }
    expect(runner.getSentMessages()).toEqual(expectedMessages);
  });
});
