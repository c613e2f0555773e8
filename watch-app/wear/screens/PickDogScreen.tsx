import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { WatchDog } from '../../../frontend/domain/watchMessage';
import { BandButton } from '../components/BandButton';
import { Label } from '../components/Label';
import { StatusLine } from '../components/StatusLine';
import { colors, MIN_TOUCH_TARGET } from '../theme/tokens';
import type { ScreenProps } from './screenProps';

interface PickDogScreenProps extends ScreenProps {
  dogs: WatchDog[];
}

export function PickDogScreen({ dogs, statusText, dispatch }: PickDogScreenProps): ReactElement {
  const isEmpty = dogs.length === 0;
  return (
    <ScrollView contentContainerStyle={[styles.content, !isEmpty && styles.list]} persistentScrollbar>
      <Label size="label" role="heading" color={colors.accent}>
        {isEmpty ? 'Ringbook' : 'Pick dog'}
      </Label>
      {isEmpty && (
        <Label size="title" numberOfLines={3} style={styles.inset}>
          Add a dog on your phone
        </Label>
      )}
      {dogs.map(({ id, name }) => (
        <View key={id} style={[styles.inset, styles.pill]}>
          <BandButton
            title={name}
            titleSize="title"
            onPress={() => dispatch({ type: 'pickDog', dogId: id })}
          />
        </View>
      ))}
      <StatusLine text={statusText} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 4 },
  // The padding lets the first and last rows scroll clear of the curved edge.
  list: { paddingTop: '12%', paddingBottom: '24%' },
  inset: { marginHorizontal: '10%' },
  pill: { height: MIN_TOUCH_TARGET, borderRadius: MIN_TOUCH_TARGET / 2, overflow: 'hidden' },
});
