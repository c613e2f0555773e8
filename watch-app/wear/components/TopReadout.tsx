// The top band: a caption over a value. With `action`, the whole band is a button.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, PRESSED_OPACITY } from '../theme/tokens';
import { Band } from './Band';
import { Label } from './Label';

interface TopReadoutProps {
  caption: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function TopReadout({ caption, action, children }: TopReadoutProps): ReactElement {
  const readout = (
    <View style={styles.readout}>
      <Label size="caption" color={action ? colors.accent : colors.secondaryText} style={styles.caption}>
        {caption}
      </Label>
      {children}
    </View>
  );
  if (!action) return <Band position="top">{readout}</Band>;

  return (
    <Band position="top">
      <Pressable
        role="button"
        aria-label={action.label}
        onPress={action.onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        {readout}
      </Pressable>
    </Band>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  caption: { maxWidth: '40%' },
  button: { flex: 1, backgroundColor: colors.surface },
  pressed: { opacity: PRESSED_OPACITY },
});
