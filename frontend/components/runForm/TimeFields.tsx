import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { RunFormValues } from '../../domain/forms/runForm';
import { sctInput, timeInput } from '../../domain/numberInputs';
import { roundRunTime, roundToHundredths } from '../../domain/scoring';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';

export function TimeFields({ wasLeftTiming }: { wasLeftTiming: boolean }): ReactNode {
  const [timeText, sctText] = useWatch<RunFormValues, ['timeS', 'sct']>({ name: ['timeS', 'sct'] });
  const timeS = timeInput.safeParse(timeText).data ?? 0;
  const sct = sctInput.safeParse(sctText).data ?? null;
  return (
    <>
      {wasLeftTiming && <Notice kind="warning" message="The timer was left running. Enter the run’s time." />}
      <FieldPair>
        <TextField
          name="timeS"
          label="Run time (s)"
          type="decimal"
          hint={describeRounding(timeS, roundRunTime(timeS, sct))}
        />
        <TextField
          name="sct"
          label="SCT (s)"
          type="decimal"
          hint={sct ? describeRounding(sct, roundToHundredths(sct)) : undefined}
        />
      </FieldPair>
    </>
  );
}

function describeRounding(typedValue: number, storedValue: number): string | undefined {
  return Math.abs(typedValue - storedValue) < 1e-9 ? undefined : `Kept as ${storedValue.toFixed(2)}`;
}
