import { useState, type ReactNode } from 'react';
import { MissingRecord } from '../components/app/MissingRecord';
import { RunForm } from '../components/runForm/RunForm';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../contexts/ServicesContext';
import { applyDayDefaults, applyFollowUpDefaults } from '../domain/forms/runDefaults';
import type { RecordContext } from '../domain/logbook';
import { createBlankRun, createTimedRun } from '../domain/newRun';
import type { Run } from '../domain/run';
import { getElapsedSeconds } from '../domain/stopwatch';
import { useAppStore } from '../hooks/useStore';
import type { RootStackParams, RunFormParams, StackScreenProps } from '../navigation/routes';
import {
  selectActiveTimer,
  selectDefaultDog,
  selectDog,
  selectDrafts,
  selectLogbook,
  selectRun,
} from '../store/selectors';
import type { RootState } from '../store/store';

export function RunFormScreen({ navigation, route }: StackScreenProps<'RunForm'>): ReactNode {
  const { createId } = useServices();
  const store = useAppStore();
  const [run, setRun] = useState(() =>
    getInitialRun(store.getState(), route.params, { createId, nowMs: Date.now() }),
  );
  const [previousRun, setPreviousRun] = useState<Run | null>(null);
  if (!run) return <MissingRecord noun="run" />;
  const mode = previousRun ? 'new' : route.params.mode;

  function startNextRun(savedRun: Run): void {
    setPreviousRun(savedRun);
    setRun(applyFollowUpDefaults(createBlankRun({ createId, nowMs: Date.now() }), savedRun));
  }

  /** Goes to the dog, unless the form was opened from a chart or a list that still has work in it. */
  function leaveForm(savedRun: Run | null): void {
    if (!savedRun?.dogId) return navigation.goBack();
    const params: RootStackParams['DogDetail'] = {
      dogId: savedRun.dogId,
      screen: savedRun.kind === 'show' ? 'Show' : 'Training',
    };
    const openerName = navigation.getState().routes.at(-2)?.name;
    if (openerName === 'Drafts' && selectDrafts(store.getState()).length === 0) {
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'DogDetail', params }] });
    } else if (mode === 'stored' && openerName !== 'DogDetail') {
      navigation.goBack();
    } else {
      navigation.popTo('DogDetail', params);
    }
  }

  return (
    <Screen>
      <RunForm
        key={run.id}
        run={run}
        mode={mode}
        previousRun={previousRun}
        onFinish={leaveForm}
        onAddAnother={startNextRun}
      />
    </Screen>
  );
}

function getInitialRun(state: RootState, params: RunFormParams, context: RecordContext): Run | undefined {
  const { runs } = selectLogbook(state);
  switch (params.mode) {
    case 'new': {
      const dogId = params.dogId ?? selectDefaultDog(state)?.id ?? null;
      return applyDayDefaults({ ...createBlankRun(context), dogId }, runs, params.kind);
    }
    case 'timed': {
      const timer = selectActiveTimer(state);
      if (!timer) return undefined;
      const timing = { ...timer.stopwatch, timeS: getElapsedSeconds(timer.stopwatch, context.nowMs) };
      const dogId = selectDog(state, timer.dogId)?.id ?? null;
      return applyDayDefaults(
        { ...createTimedRun(timing, context), id: timer.runId, dogId },
        runs,
        params.kind,
      );
    }
    case 'stored': {
      const run = selectRun(state, params.runId);
      const isUneditedWatchDraft =
        run?.status === 'draft' && run.source === 'watch' && run.updatedAt === run.createdAt;
      return isUneditedWatchDraft ? applyDayDefaults(run, runs, run.kind) : run;
    }
  }
}
