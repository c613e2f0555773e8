// What the log already says about a run's show and grade.

import { estimateGrade } from '../domain/progress/estimateGrade';
import type { Run } from '../domain/run';
import { findRunsAtShow, findShowKind, type ShowReference } from '../domain/shows';
import { selectDog, selectDogRuns, selectDogs } from './selectors';
import type { RootState } from './store';

type RunReference = Pick<Run, 'dogId' | 'date' | 'showName' | 'className'>;

/** Every dog's confirmed runs at the show. */
export function selectRunsAtShow(state: RootState, show: ShowReference): Run[] {
  const runsByDog = selectDogs(state).map((dog) => selectDogRuns(state, dog.id));
  return findRunsAtShow(runsByDog, show);
}

export function selectEstimatedGrade(state: RootState, run: RunReference): number | null {
  const dog = selectDog(state, run.dogId);
  return dog ? estimateGrade(dog, selectDogRuns(state, dog.id), run) : null;
}

export function selectShowDefaults(state: RootState, run: RunReference): Pick<Run, 'showKind' | 'grade'> {
  return {
    showKind: findShowKind(selectRunsAtShow(state, run), run.date),
    grade: selectEstimatedGrade(state, run),
  };
}
