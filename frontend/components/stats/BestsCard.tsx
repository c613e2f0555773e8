import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Bests } from '../../domain/statistics/bests';
import { formatPace } from '../../domain/statistics/figureText';
import type { PacePoint } from '../../domain/statistics/pace';
import { RecordTiles, type RecordTile } from '../ui/RecordTiles';
import { TitledCard } from '../ui/TitledCard';

export function BestsCard({ bests }: { bests: Bests }): ReactNode {
  const navigation = useNavigation();

  function toTileProps(point: PacePoint | null): Pick<RecordTile, 'value' | 'onPress'> {
    return {
      value: formatPace(point?.value ?? null, 'time'),
      onPress: point
        ? () => navigation.navigate('RunForm', { mode: 'stored', runId: point.run.id })
        : undefined,
    };
  }

  return (
    <TitledCard title="Bests">
      <RecordTiles
        tiles={[
          { icon: 'flash', label: 'Fastest clear', ...toTileProps(bests.fastestClear) },
          { icon: 'timer', label: 'Widest margin', ...toTileProps(bests.widestMargin) },
          { icon: 'flame', label: 'Clears in a row', value: String(bests.longestClearStreak) },
        ]}
      />
    </TitledCard>
  );
}
