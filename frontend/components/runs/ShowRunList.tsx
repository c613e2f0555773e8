import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { describeEarnings } from '../../domain/progress/progressText';
import { searchRuns } from '../../domain/runSearch';
import { groupShowDays } from '../../domain/shows';
import { useRecentRuns } from '../../hooks/useRecentRuns';
import { DogOverviewCard } from '../dogs/DogOverviewCard';
import { TextBox } from '../form/TextBox';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { LIST_PROPS } from '../ui/Screen';
import { RunRow } from './RunRow';
import { ShowDayHeader } from './ShowDayHeader';
import type { RunListProps } from './TrainingRunList';

// Room between the search box and the keyboard for the first results.
const RESULTS_CLEARANCE = 200;

/** The Show tab: runs under their show and date, newest first, with a search. */
export function ShowRunList({ dog, runs, progress }: RunListProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const showRuns = useMemo(() => runs.filter((run) => run.kind === 'show'), [runs]);
  const matchingRuns = useMemo(() => searchRuns(showRuns, deferredQuery), [showRuns, deferredQuery]);
  const { recentRuns, loadMore } = useRecentRuns(matchingRuns);
  const sections = useMemo(
    () =>
      groupShowDays(recentRuns).map((day) => ({ key: `${day.date} ${day.showName}`, day, data: day.runs })),
    [recentRuns],
  );

  return (
    <SectionList
      {...LIST_PROPS}
      sections={sections}
      onEndReached={loadMore}
      stickySectionHeadersEnabled={false}
      renderScrollComponent={renderKeyboardAwareScroll}
      renderSectionHeader={({ section }) => <ShowDayHeader dog={dog} day={section.day} dogRuns={runs} />}
      renderItem={({ item }) => <RunRow run={item} footnote={describeEarnings(item, dog, progress)} />}
      ListHeaderComponent={
        <Column $gap="md">
          <DogOverviewCard dog={dog} progress={progress} runs={showRuns} kind="show" />
          {showRuns.length > 0 && (
            <TextBox
              role="searchbox"
              aria-label="Search runs"
              placeholder="Search show, class or notes"
              enterKeyHint="search"
              autoCorrect={false}
              clearButtonMode="always"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        showRuns.length > 0 ? (
          <EmptyState icon="search-outline" title="No runs match" message="Try a different word." />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title="No show runs yet"
            message="Tap Add run after your next class."
          />
        )
      }
    />
  );
}

function renderKeyboardAwareScroll(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={RESULTS_CLEARANCE} />;
}
