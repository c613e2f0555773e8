import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii, touchTargets, type ColorName } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TimerButtonProps {
  label: string;
  detail?: string;
  color: ColorName;
  isOutlined?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function TimerButton({
  label,
  detail,
  color,
  isOutlined = false,
  disabled,
  onPress,
}: TimerButtonProps): ReactNode {
  const textColor = isOutlined ? color : 'onAccent';
  return (
    <Surface
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={onPress}
      $color={color}
      $isOutlined={isOutlined}
    >
      <Text variant={isOutlined ? 'heading' : 'figure'} color={textColor} isCompact>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="control" color={textColor} numberOfLines={1} isCompact>
          {detail}
        </Text>
      )}
    </Surface>
  );
}

const Surface = styled(Touchable)<{ $color: ColorName; $isOutlined: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${touchTargets.timer}px;
  border: 2px solid ${({ $color }) => colors[$color]};
  border-radius: ${radii.card}px;
  background-color: ${({ $color, $isOutlined }) => ($isOutlined ? colors.card : colors[$color])};
`;
