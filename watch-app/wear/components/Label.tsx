import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontSizes } from '../theme/tokens';
import { ScaleContext } from './WatchFace';

/** Larger system text would cross the edge of a round screen. */
const MAX_FONT_SIZE_MULTIPLIER = 1.15;
const LINE_HEIGHT_RATIO = 1.17;

interface LabelProps extends TextProps {
  size: keyof typeof fontSizes;
  color?: string;
}

export function Label({ size, color = colors.text, style, ...textProps }: LabelProps): ReactElement {
  const fontSize = fontSizes[size] * useContext(ScaleContext);
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[styles.label, { color, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '600', fontVariant: ['tabular-nums'], textAlign: 'center' },
});
