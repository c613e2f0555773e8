import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { colors, PRESSED_OPACITY, type fontSizes } from '../theme/tokens';
import { Label } from './Label';

export interface BandButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  titleSize?: keyof typeof fontSizes;
  detail?: string;
  detailSize?: keyof typeof fontSizes;
  /** A bright background colour. The button is dark without one. */
  fill?: string;
  /** In the bottom band, this moves the text away from the curved edge. */
  placement?: 'middle' | 'bottom' | 'bottomLeft' | 'bottomRight';
}

export function BandButton({
  title,
  titleSize = 'label',
  detail,
  detailSize = 'caption',
  fill,
  placement = 'middle',
  ...pressableProps
}: BandButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        styles[placement],
        { backgroundColor: fill ?? colors.surface, opacity: pressed ? PRESSED_OPACITY : 1 },
      ]}
      {...pressableProps}
    >
      <Label size={titleSize} color={fill ? colors.textOnFill : colors.text}>
        {title}
      </Label>
      {detail !== undefined && (
        <Label
          size={detailSize}
          color={fill ? colors.textOnFill : colors.secondaryText}
          style={styles.detail}
        >
          {detail}
        </Label>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: 8, paddingHorizontal: 7, paddingVertical: 5 },
  middle: { alignItems: 'center', justifyContent: 'center', paddingVertical: 0 },
  bottom: { alignItems: 'center', paddingTop: 12 },
  bottomLeft: { alignItems: 'flex-end' },
  bottomRight: { alignItems: 'flex-start' },
  detail: { fontWeight: '400' },
});
