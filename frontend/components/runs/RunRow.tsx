import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { OUTCOME_LABELS } from '../../constants/labels';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { Run } from '../../domain/run';
import { scoreRun, type Score } from '../../domain/scoring';
import { formatPace } from '../../domain/statistics/figureText';
import { formatFaults, formatOrdinal } from '../../domain/text';
import { spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { Fill, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { describeResult } from './runText';

interface RunRowProps {
  run: Run;
  title?: string;
  detail?: string;
  footnote?: string;
}

/** A run in a list. Tapping it opens the run form. */
export const RunRow = memo(function RunRow({
  run,
  title = getTitle(run),
  detail = getDetail(run),
  footnote,
}: RunRowProps): ReactNode {
  const navigation = useNavigation();
  const score = scoreRun(run);
  const placing = run.placing === null ? null : formatOrdinal(run.placing);
  return (
    <Surface
      aria-label={[title, describeResult(run), placing, detail, footnote].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RunForm', { mode: 'stored', runId: run.id })}
    >
      <Row>
        <ScoreBadge score={score} />
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail">{detail}</Text>
        </Fill>
        <Figures>
          <Text variant="strong" isTabular isCompact>
            {formatPace(run.timeS || null, 'time')}
          </Text>
          <Pill label={OUTCOME_LABELS[score.result]} tone={score.result} />
        </Figures>
      </Row>
      {footnote !== undefined && (
        <Row>
          {placing !== null && <Pill label={placing} tone="accent" />}
          <Fill>
            <Text variant="caption">{footnote}</Text>
          </Fill>
        </Row>
      )}
    </Surface>
  );
});

/** Total faults, under an E or NFC where one applies. */
function ScoreBadge({ score: { result, totalFaults } }: { score: Score }): ReactNode {
  const faults = formatFaults(totalFaults);
  const mark = { eliminated: 'E', nfc: 'NFC', clear: null, faulted: null }[result];
  const headline = mark ?? faults;
  const textProps = { color: 'onAccent', allowFontScaling: false } as const;
  return (
    <Badge $color={tones[result].color}>
      <Text variant={headline.length > 4 ? 'tag' : 'strong'} {...textProps}>
        {headline}
      </Text>
      {(mark === null || totalFaults > 0) && (
        <Text variant="caption" {...textProps}>
          {mark === null ? 'faults' : faults}
        </Text>
      )}
    </Badge>
  );
}

function getTitle(run: Run): string {
  return run.className ?? run.courseType;
}

function getDetail({ date, className, courseType }: Run): string {
  const isTypeInTitle = className === null || className.includes(courseType);
  return isTypeInTitle ? formatCalendarDate(date) : `${formatCalendarDate(date)} · ${courseType}`;
}

const Surface = styled(TouchableCard)`
  gap: ${spacing.sm}px;
  margin-bottom: ${spacing.sm}px;
  padding: 12px;
`;

const Figures = styled.View`
  align-items: flex-end;
  gap: 2px;
`;
