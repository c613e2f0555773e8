import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RunKind } from '../../../frontend/domain/run';
import { Band } from '../components/Band';
import { BandButton } from '../components/BandButton';
import { Label } from '../components/Label';
import { StatusLine } from '../components/StatusLine';
import { TopReadout } from '../components/TopReadout';
import { colors } from '../theme/tokens';
import type { ScreenProps } from './screenProps';

const KIND_OPTIONS = [
  { kind: 'show', title: 'Show', placement: 'bottomLeft' },
  { kind: 'training', title: 'Training', placement: 'bottomRight' },
] as const;

interface ReadyScreenProps extends ScreenProps {
  dogName: string;
  selectedKind: RunKind;
  onStart(): void;
}

export function ReadyScreen({
  dogName,
  selectedKind,
  onStart,
  statusText,
  dispatch,
}: ReadyScreenProps): ReactElement {
  return (
    <>
      <TopReadout
        caption="Change dog"
        action={{ label: `Change dog, ${dogName}`, onPress: () => dispatch({ type: 'changeDog' }) }}
      >
        <Label size="title" style={styles.dogName}>
          {dogName}
        </Label>
      </TopReadout>
      <StatusLine text={statusText} />
      <Band position="middle">
        <BandButton title="Start" titleSize="figure" fill={colors.accent} onPress={onStart} />
      </Band>
      <Band position="bottom" role="radiogroup" aria-label="Kind of run">
        {KIND_OPTIONS.map(({ kind, title, placement }) => (
          <BandButton
            key={kind}
            role="radio"
            aria-checked={kind === selectedKind}
            title={title}
            placement={placement}
            fill={kind === selectedKind ? colors.text : undefined}
            onPress={() => dispatch({ type: 'pickKind', kind })}
          />
        ))}
      </Band>
    </>
  );
}

const styles = StyleSheet.create({
  dogName: { maxWidth: '68%', marginBottom: 6 },
});
