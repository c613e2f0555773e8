import { useMemo, type ReactNode } from 'react';
import { getShortName, type Dog } from '../../domain/dog';
import type { Run } from '../../domain/run';
import { getClearRate } from '../../domain/statistics/clearRates';
import { getCountedRuns } from '../../domain/statistics/countedRuns';
import { formatPercentage, formatRateCount } from '../../domain/statistics/figureText';
import { formatInteger } from '../../domain/text';
import { Badge } from '../ui/Badge';
import { FigureStrip } from '../ui/FigureStrip';
import { Fill, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface DogSummaryProps {
  dog: Dog;
  runs: readonly Run[];
  runsLabel: string;
  accessory?: ReactNode;
}

/** A dog's name and details over the figures for `runs`. */
export function DogSummary({ dog, runs, runsLabel, accessory }: DogSummaryProps): ReactNode {
  const clearRate = useMemo(() => getClearRate(getCountedRuns(runs)), [runs]);
  const [initial = ''] = getShortName(dog);
  const details = [dog.height, dog.breed, dog.callName && `“${dog.callName}”`].filter(Boolean).join(' · ');
  return (
    <>
      <Row $gap="md">
        <Badge $color={dog.archived ? 'placeholder' : 'accent'} $isRound aria-hidden>
          <Text variant="heading" color="onAccent" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        </Badge>
        <Fill>
          <Text variant="heading" numberOfLines={2}>
            {dog.name}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {details}
          </Text>
        </Fill>
        {accessory}
      </Row>
      <FigureStrip
        figures={[
          { label: 'Grade', value: String(dog.grade) },
          { label: runsLabel, value: formatInteger(runs.length) },
          {
            label: clearRate.total === 0 ? 'Clear rate' : `${formatRateCount(clearRate)} clear`,
            value: formatPercentage(clearRate),
          },
        ]}
      />
    </>
  );
}
