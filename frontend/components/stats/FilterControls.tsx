import type { ReactNode } from 'react';
import { RUN_KIND_LABELS } from '../../constants/labels';
import { formatCalendarDate } from '../../domain/calendarDate';
import { RUN_KINDS } from '../../domain/run';
import { PERIODS, type FilterChoice } from '../../domain/statistics/periods';
import { DateTile } from '../form/DateTile';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Column, WrappingRow } from '../ui/Layout';

const KIND_OPTIONS = [...RUN_KINDS, 'all'] as const;

interface FilterControlsProps {
  choice: FilterChoice;
  onChange: (choice: FilterChoice) => void;
}

export function FilterControls({ choice, onChange }: FilterControlsProps): ReactNode {
  const { customFrom, customTo } = choice;
  return (
    <Column>
      <ChoiceGroup
        label="Kind of run"
        layout="segments"
        options={KIND_OPTIONS}
        getLabel={(kind) => RUN_KIND_LABELS[kind]}
        value={choice.kind}
        onChange={(kind) => onChange({ ...choice, kind })}
      />
      <ChoiceGroup
        label="Date range"
        layout="scrollingChips"
        options={PERIODS}
        value={choice.period}
        onChange={(period) => onChange({ ...choice, period })}
      />
      {choice.period === 'Custom' && (
        <WrappingRow>
          <DateTile
            label={`From ${formatCalendarDate(customFrom)}`}
            pickerTitle="From"
            date={customFrom}
            onChange={(date) =>
              onChange({ ...choice, customFrom: date, customTo: date > customTo ? date : customTo })
            }
          />
          <DateTile
            label={`To ${formatCalendarDate(customTo)}`}
            pickerTitle="To"
            date={customTo}
            onChange={(date) =>
              onChange({ ...choice, customTo: date, customFrom: date < customFrom ? date : customFrom })
            }
          />
        </WrappingRow>
      )}
    </Column>
  );
}
