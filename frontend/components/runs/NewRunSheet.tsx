import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionRow } from '../ui/ActionRow';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

/** What the centre button opens. */
export function NewRunSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();

  function openTimer(): void {
    onClose();
    navigation.navigate('Timer');
  }

  function openRunForm(): void {
    onClose();
    navigation.navigate('RunForm', { mode: 'new' });
  }

  return (
    <Sheet title="New run" onClose={onClose}>
      <Column>
        <ActionRow
          icon="stopwatch-outline"
          title="Time a run"
          detail="Mark faults as they happen"
          onPress={openTimer}
        />
        <ActionRow icon="create-outline" title="Add run" detail="Type in a result" onPress={openRunForm} />
      </Column>
    </Sheet>
  );
}
