import type { ReactNode } from 'react';
import { MIN_RUNS_FOR_BEST_COURSE, type CourseRank } from '../../domain/statistics/clearRates';
import { formatPercentage, formatRateCount } from '../../domain/statistics/figureText';
import { Fill, Row, WrappingRow } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

export function CourseTypesCard({ courses }: { courses: CourseRank[] }): ReactNode {
  return (
    <TitledCard
      title="Course types"
      footnote={`A course type needs ${MIN_RUNS_FOR_BEST_COURSE} runs to be ranked.`}
    >
      {courses.map(({ courseType, clearRate, isBest }) => (
        <Row key={courseType} accessible role="group">
          <Fill>
            <WrappingRow>
              <Text variant="strong">{courseType}</Text>
              {isBest && <Pill label="Best course" tone="clear" />}
            </WrappingRow>
            <Text variant="detail">{formatRateCount(clearRate)} clear</Text>
          </Fill>
          <Text variant="figure">{formatPercentage(clearRate)}</Text>
        </Row>
      ))}
    </TitledCard>
  );
}
