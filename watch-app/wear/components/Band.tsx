// A screen is three horizontal bands. Their buttons reach the edge, so every part of the glass is a target.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../theme/tokens';

interface BandProps extends ViewProps {
  position: 'top' | 'middle' | 'bottom';
}

export function Band({ position, style, ...viewProps }: BandProps): ReactElement {
  return <View style={[styles.band, styles[position], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', gap: GAP },
  top: { height: '29%' },
  middle: { flex: 1 },
  bottom: { height: '27%' },
});
