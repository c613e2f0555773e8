import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../domain/calendarDate';
import { scoreRun } from '../../domain/scoring';
import type { ScoredRun } from '../../domain/statistics/countedRuns';
import { formatPace } from '../../domain/statistics/figureText';
import {
  getMeanPace,
  getPacePoints,
  PACE_METRICS,
  samplePacePoints,
  type PaceMetric,
} from '../../domain/statistics/pace';
import { formatCount } from '../../domain/text';
import { useLatestIndex } from '../../hooks/useLatestIndex';
import { LineChart } from '../charts/LineChart';
import { Pager } from '../charts/Pager';
import { describeResult } from '../runs/runText';
import { ActionRow } from '../ui/ActionRow';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

const MAX_POINT_COUNT = 30;

const METRIC_TEXTS: Record<PaceMetric, { label: string; axisTitle: string; key: string; needs: string }> = {
  time: { label: 'Time', axisTitle: 'Seconds', key: 'Lower is faster.', needs: 'a time' },
  speed: {
    label: 'Speed',
    axisTitle: 'Metres per second',
    key: 'Higher is faster.',
    needs: 'a time and a length',
  },
  margin: {
    label: 'Margin',
    axisTitle: 'Seconds under SCT',
    key: 'Below zero is over time.',
    needs: 'a time and an SCT',
  },
};

export function PaceCard({ runs }: { runs: readonly ScoredRun[] }): ReactNode {
  const navigation = useNavigation();
  const [metric, setMetric] = useState<PaceMetric>('time');
  const allPoints = useMemo(() => getPacePoints(runs, metric), [runs, metric]);
  const points = useMemo(() => samplePacePoints(allPoints, MAX_POINT_COUNT), [allPoints]);
  const [selectedIndex, setSelectedIndex] = useLatestIndex(points);
  const [first, last, selected] = [points[0], points.at(-1), points[selectedIndex]];
  const { axisTitle, key, needs } = METRIC_TEXTS[metric];
  const headline = selected
    ? `${formatPace(getMeanPace(runs, metric), metric)} on average`
    : 'Nothing to draw yet';
  const runsText = formatCount(allPoints.length, 'run');

  return (
    <TitledCard
      title="Time against SCT"
      headline={headline}
      footnote={selected ? undefined : `Log a finished run with ${needs}.`}
    >
      <ChoiceGroup
        label="Measure"
        layout="segments"
        options={PACE_METRICS}
        getLabel={(option) => METRIC_TEXTS[option].label}
        value={metric}
        onChange={setMetric}
      />
      {first && last && selected && (
        <>
          <LineChart
            points={points.map(({ run, value }) => ({
              value,
              reference: metric === 'time' ? run.sct : null,
              isFilled: scoreRun(run).result === 'clear',
            }))}
            axisTitle={axisTitle}
            startLabel={formatCalendarDate(first.run.date)}
            endLabel={formatCalendarDate(last.run.date)}
            summary={`${axisTitle} over ${runsText}: from ${formatPace(first.value, metric)} to ${formatPace(last.value, metric)}, ${headline}`}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <Text variant="detail">
            {key} Filled dots are clears.
            {metric === 'time' && points.some(({ run }) => run.sct !== null) && ' Red dashes are the SCT.'}
            {points.length < allPoints.length && ` Drawing ${points.length} of ${runsText}.`}
          </Text>
          <Pager
            noun="run"
            caption={`${formatCalendarDate(selected.run.date)}\n${formatPace(selected.value, metric)}`}
            index={selectedIndex}
            count={points.length}
            onChange={setSelectedIndex}
          />
          <ActionRow
            icon="locate-outline"
            title={selected.run.className ?? selected.run.courseType}
            detail={[describeResult(selected.run), selected.run.showName].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('RunForm', { mode: 'stored', runId: selected.run.id })}
          />
        </>
      )}
    </TitledCard>
  );
}
