// The root view. It measures the screen, so that text scales with the diameter.

import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASE_DIAMETER, colors, GAP } from '../theme/tokens';

export const ScaleContext = createContext(1);

interface WatchFaceProps {
  isInputEnabled: boolean;
  children: ReactNode;
}

export function WatchFace({ isInputEnabled, children }: WatchFaceProps): ReactElement {
  const [diameter, setDiameter] = useState(BASE_DIAMETER);
  return (
    <View
      style={[styles.face, !isInputEnabled && styles.inert]}
      onLayout={(event) => setDiameter(event.nativeEvent.layout.width)}
    >
      <ScaleContext value={Math.max(1, diameter / BASE_DIAMETER)}>{children}</ScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, gap: GAP, backgroundColor: colors.background },
  inert: { pointerEvents: 'none' },
});
