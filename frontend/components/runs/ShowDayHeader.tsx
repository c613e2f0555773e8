import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { Dog } from '../../domain/dog';
import { findExclusion } from '../../domain/progress/eligibility';
import type { Run } from '../../domain/run';
import { findRunsAtShow, type ShowDay } from '../../domain/shows';
import { spacing } from '../../theme/tokens';
import { ShowKindPrompt } from '../progress/ShowKindPrompt';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { describeShowDay } from './runText';

interface ShowDayHeaderProps {
  dog: Dog;
  dogRuns: readonly Run[];
  day: ShowDay;
}

export function ShowDayHeader({ dog, dogRuns, day }: ShowDayHeaderProps): ReactNode {
  // A search narrows day.runs, but the summary covers the whole day.
  const dayRuns = findRunsAtShow([dogRuns], day).filter((run) => run.date === day.date);
  const date = formatCalendarDate(day.date, 'EEE d MMM yyyy');
  const unclassifiedRun = dayRuns.find((run) => findExclusion(run, dog) === 'unknownShowKind');
  return (
    <Section>
      <View>
        <Text variant="label">{date}</Text>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {day.showName ?? 'Show day'}
        </Text>
        <Text variant="detail">{describeShowDay(dayRuns)}</Text>
      </View>
      {unclassifiedRun && <ShowKindPrompt run={unclassifiedRun} />}
    </Section>
  );
}

const Section = styled(Column)`
  padding: ${spacing.md}px 0 ${spacing.sm}px;
`;
