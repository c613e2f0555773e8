import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { RunFormValues } from '../../domain/forms/runForm';
import { sctInput, timeInput } from '../../domain/numberInputs';
import { roundTimes } from '../../domain/scoring';
import { FieldPair } from '../form/FieldPair';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';

export function TimeFields({ wasLeftTiming }: { wasLeftTiming: boolean }): ReactNode {
  const [timeText, sctText] = useWatch<RunFormValues, ['timeS', 'sct']>({ name: ['timeS', 'sct'] });
  const timeS = timeInput.safeParse(timeText).data ?? null;
  const sct = sctInput.safeParse(sctText).data ?? null;
  const stored = roundTimes({ timeS, sct });
  return (
    <>
      {wasLeftTiming && <Notice kind="warning" message="The timer was left running. Enter the run’s time." />}
      <FieldPair>
        <TextField
          name="timeS"
          label="Run time (s)"
          type="decimal"
          hint={describeRounding(timeS, stored.timeS)}
        />
        <TextField name="sct" label="SCT (s)" type="decimal" hint={describeRounding(sct, stored.sct)} />
      </FieldPair>
    </>
  );
}

function describeRounding(typedValue: number | null, storedValue: number | null): string | undefined {
  if (typedValue === null || storedValue === null) return undefined;
  return Math.abs(typedValue - storedValue) < 1e-9 ? undefined : `Kept as ${storedValue.toFixed(2)}`;
}
