import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { MissingRecord } from '../components/app/MissingRecord';
import { GradeCards } from '../components/progress/GradeCards';
import { ShowKindPrompt } from '../components/progress/ShowKindPrompt';
import { WarrantCard } from '../components/progress/WarrantCard';
import { RunRow } from '../components/runs/RunRow';
import { ActionRow } from '../components/ui/ActionRow';
import { Card } from '../components/ui/Card';
import { ChoiceGroup } from '../components/ui/ChoiceGroup';
import { Column } from '../components/ui/Layout';
import { LIST_PROPS, Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { TitledCard } from '../components/ui/TitledCard';
import { formatCalendarDate } from '../domain/calendarDate';
import { getShortName } from '../domain/dog';
import { describeAward } from '../domain/progress/progressText';
import { formatCount } from '../domain/text';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectDog, selectProgress } from '../store/selectors';
import { spacing } from '../theme/tokens';

const AWARD_LISTS = ['Grade wins', 'Points'] as const;

export function ProgressScreen({ navigation, route }: StackScreenProps<'Progress'>): ReactNode {
  const { dogId } = route.params;
  const dog = useAppSelector((state) => selectDog(state, dogId));
  const progress = useAppSelector((state) => selectProgress(state, dogId));
  const [awardList, setAwardList] = useState<(typeof AWARD_LISTS)[number]>(
    progress?.grade.winTarget ? 'Grade wins' : 'Points',
  );
  if (!dog || !progress) return <MissingRecord noun="dog" />;

  const unclassifiedRun = progress.unclassifiedRuns.at(-1);
  const awards = progress.awards
    .filter((award) =>
      awardList === 'Points' ? award.points > 0 : award.isGradeWin && award.run.grade === dog.grade,
    )
    .reverse();

  const header = (
    <Column $gap="md">
      {unclassifiedRun && (
        <TitledCard
          title={`${formatCount(progress.unclassifiedRuns.length, 'clear')} not counted yet`}
          headline={`${unclassifiedRun.showName ?? 'Show day'}, ${formatCalendarDate(unclassifiedRun.date)}`}
        >
          <ShowKindPrompt key={unclassifiedRun.id} run={unclassifiedRun} />
        </TitledCard>
      )}
      <GradeCards dog={dog} grade={progress.grade} />
      <WarrantCard progress={progress} />
      <Card>
        <ActionRow
          icon="book-outline"
          title="Starting totals"
          detail={
            dog.openingBalance
              ? `Entered up to ${formatCalendarDate(dog.openingBalance.date)}`
              : 'Add wins and points from before Ringbook'
          }
          onPress={() => navigation.navigate('OpeningBalance', { dogId })}
        />
      </Card>
      <Text variant="heading" role="heading">
        Runs that counted
      </Text>
      <ChoiceGroup
        label="Counted toward"
        layout="segments"
        options={AWARD_LISTS}
        value={awardList}
        onChange={setAwardList}
      />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={`Progress: ${getShortName(dog)}`} />
      <FlatList
        {...LIST_PROPS}
        // The header fills the first screen, so the rows can wait for the next frame.
        initialNumToRender={1}
        data={awards}
        keyExtractor={(award) => award.run.id}
        renderItem={({ item }) => <RunRow run={item.run} footnote={describeAward(item)} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ marginBottom: spacing.md }}
        ListEmptyComponent={
          <Text color="secondaryText" align="center">
            None logged yet.
          </Text>
        }
      />
    </Screen>
  );
}
