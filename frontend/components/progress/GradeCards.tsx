import type { ReactNode } from 'react';
import { formatCalendarDate, getToday } from '../../domain/calendarDate';
import type { Dog } from '../../domain/dog';
import { canMoveUpOnPoints, findRunsToRegrade, type GradeProgress } from '../../domain/progress/progress';
import { describeGradeProgress } from '../../domain/progress/progressText';
import { GRADE_HOLD_DAYS } from '../../domain/progress/scheme';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { moveUpGrade } from '../../store/saveThunks';
import { selectDogRuns } from '../../store/selectors';
import { ConfirmButton } from '../ui/ConfirmButton';
import { TitledCard } from '../ui/TitledCard';
import { TallyBars } from './TallyBars';

/** The two routes to the next grade: wins, and points where the scheme allows them. */
export function GradeCards({ dog, grade }: { dog: Dog; grade: GradeProgress }): ReactNode {
  const dispatch = useAppDispatch();
  const today = getToday();
  const { winTarget, pointsTarget, hasWonOut, movesUpOn } = grade;
  const nextGrade = dog.grade + 1;
  const runs = useAppSelector((state) => selectDogRuns(state, dog.id));
  const runsToRegrade = findRunsToRegrade(dog, runs, grade);
  const regradeClause =
    runsToRegrade.length > 0
      ? `, and ${formatCount(runsToRegrade.length, 'run')} since the move was due,`
      : '';
  const earlyWarning =
    movesUpOn && movesUpOn > today ? `The move is not due until ${formatCalendarDate(movesUpOn)}. ` : '';
  const winsFootnote = hasWonOut
    ? `A dog keeps its grade for ${GRADE_HOLD_DAYS} days after the last win.`
    : 'Clear wins in standard classes at Kennel Club shows count.';

  const moveUpButton = (
    <ConfirmButton
      label={`Change to Grade ${nextGrade}`}
      title={`Change to Grade ${nextGrade}?`}
      message={`${earlyWarning}New runs${regradeClause} will be logged at Grade ${nextGrade}. Earlier runs keep their grade.`}
      confirmLabel="Change grade"
      cancelLabel="Not yet"
      isDestructive={false}
      onConfirm={() => dispatch(moveUpGrade(dog, runsToRegrade))}
    />
  );

  return (
    <>
      <TitledCard
        title={`Grade ${dog.grade}`}
        headline={describeGradeProgress(dog, grade, today)}
        footnote={winTarget ? winsFootnote : undefined}
      >
        {winTarget && <TallyBars label="Wins" tally={grade.wins} target={winTarget} />}
        {hasWonOut && moveUpButton}
      </TitledCard>
      {pointsTarget && !hasWonOut && (
        <TitledCard
          title="Or move up on points"
          footnote={`This route is your choice. Only Grade ${dog.grade} points count.`}
        >
          <TallyBars label="Points" tally={grade.points} target={pointsTarget} />
          {canMoveUpOnPoints(grade) && moveUpButton}
        </TitledCard>
      )}
    </>
  );
}
