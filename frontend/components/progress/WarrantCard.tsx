import type { ReactNode } from 'react';
import type { Progress } from '../../domain/progress/progress';
import { describeWarrantProgress } from '../../domain/progress/progressText';
import { formatInteger } from '../../domain/text';
import { RecordTiles } from '../ui/RecordTiles';
import { TitledCard } from '../ui/TitledCard';
import { TallyBars } from './TallyBars';

export function WarrantCard({ progress }: { progress: Progress }): ReactNode {
  const { warrantPoints, warrantLevel, nextWarrantLevel } = progress;
  return (
    <TitledCard
      title="Warrant"
      headline={describeWarrantProgress(progress)}
      footnote="Counted from your log. This is not an official record."
    >
      <RecordTiles
        tiles={[
          { icon: 'star', label: 'Points', value: formatInteger(warrantPoints.total) },
          { icon: 'paw', label: 'In agility', value: formatInteger(warrantPoints.agility) },
          { icon: 'ribbon', label: 'Level', value: warrantLevel?.name ?? 'None yet' },
        ]}
      />
      {nextWarrantLevel && (
        <TallyBars label="Points" tally={warrantPoints} target={nextWarrantLevel.target} />
      )}
    </TitledCard>
  );
}
