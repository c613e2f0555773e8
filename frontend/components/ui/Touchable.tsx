import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { acceptTap } from './doubleTap';

const PRESSED_STYLE = { opacity: 0.65 };
const DISABLED_STYLE = { opacity: 0.45 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A button that dims while it is pressed or disabled, and ignores a stray second tap. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const controlId = useId();

  function handlePress({ timeStamp, nativeEvent }: GestureResponderEvent): void {
    if (acceptTap({ controlId, timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY })) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...pressableProps}
    />
  );
}
