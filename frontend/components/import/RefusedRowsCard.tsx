import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RefusedRow } from '../../domain/csv/importPlan';
import { formatCount, formatInteger } from '../../domain/text';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

export function RefusedRowsCard({ rows }: { rows: RefusedRow[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <TitledCard
      title={`${formatCount(rows.length, 'row')} left out`}
      footnote="Correct them and import again. Nothing is added twice."
    >
      {rows.slice(0, visibleCount).map(({ line, reason }) => (
        <View key={line} accessible>
          <Text variant="control" color="coral">
            Line {formatInteger(line)}
          </Text>
          <Text variant="detail" color="text">
            {reason}
          </Text>
        </View>
      ))}
      {rows.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </TitledCard>
  );
}
