import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { RunRow } from '../components/runs/RunRow';
import { EmptyState } from '../components/ui/EmptyState';
import { LIST_PROPS, Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { RUN_KIND_LABELS } from '../constants/labels';
import { formatCalendarDate } from '../domain/calendarDate';
import { findShortName } from '../domain/dog';
import type { Run } from '../domain/run';
import { useAppSelector } from '../hooks/useStore';
import { selectDogs, selectDrafts } from '../store/selectors';
import { spacing } from '../theme/tokens';

export function DraftsScreen(): ReactNode {
  const dogs = useAppSelector(selectDogs);
  const drafts = useAppSelector(selectDrafts);
  return (
    <Screen>
      <ScreenHeader title="Drafts" />
      <FlatList
        {...LIST_PROPS}
        data={[...drafts].reverse()}
        renderItem={({ item }) => (
          <RunRow
            run={item}
            title={item.dogId ? findShortName(dogs, item.dogId) : 'Choose a dog'}
            detail={`${RUN_KIND_LABELS[item.kind]} · ${formatCalendarDate(item.date, 'd MMM')}`}
            footnote={describeArrival(item)}
          />
        )}
        ListHeaderComponent={
          drafts.length > 0 ? (
            <Text variant="detail">A draft counts once you open it and save it.</Text>
          ) : null
        }
        ListHeaderComponentStyle={{ marginBottom: spacing.md }}
        ListEmptyComponent={
          <EmptyState
            icon="watch-outline"
            title="No drafts waiting"
            message="Runs you send from your watch arrive here."
          />
        }
      />
    </Screen>
  );
}

function describeArrival({ source, createdAt }: Run): string {
  const when = format(createdAt, isToday(createdAt) ? "'today,' HH:mm" : 'd MMM, HH:mm');
  return `${source === 'watch' ? 'Arrived' : 'Kept'} ${when}`;
}
