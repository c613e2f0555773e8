import { useState, type ReactNode } from 'react';
import { LOST_CLEAR_CAUSE_LABELS } from '../../constants/labels';
import type { CauseCost } from '../../domain/statistics/faults';
import { formatCount } from '../../domain/text';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { TitledCard } from '../ui/TitledCard';

const TITLE = 'What cost the clears';
const COLLAPSED_CAUSE_COUNT = 4;

export function CausesCard({ causes }: { causes: CauseCost[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCauses = isExpanded ? causes : causes.slice(0, COLLAPSED_CAUSE_COUNT);
  const [worst] = causes;
  if (!worst) {
    return <TitledCard title={TITLE} footnote="Tap a cause when you log a fault, and see what to train." />;
  }
  return (
    <TitledCard
      title={TITLE}
      headline={`${LOST_CLEAR_CAUSE_LABELS[worst.cause]} cost ${formatCount(worst.lostClearCount, 'clear')}`}
      footnote="Each of these runs was clear but for that one thing."
    >
      <Column>
        {visibleCauses.map(({ cause, lostClearCount }) => (
          <ProgressBar
            key={cause}
            label={LOST_CLEAR_CAUSE_LABELS[cause]}
            valueText={formatCount(lostClearCount, 'clear')}
            fraction={lostClearCount / worst.lostClearCount}
            color={lostClearCount === worst.lostClearCount ? 'coral' : 'accent'}
          />
        ))}
        {visibleCauses.length < causes.length && (
          <Button
            label={`Show all ${causes.length} causes`}
            variant="quiet"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </TitledCard>
  );
}
