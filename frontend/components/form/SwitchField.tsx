import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { colors, radii, spacing, touchTargets } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Fill } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwitchFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** The whole row is the switch, which is a far larger target than the platform's own. */
export function SwitchField({ name, label, hint }: SwitchFieldProps): ReactNode {
  const { field } = useController({ name });
  const isOn: boolean = field.value;
  return (
    <Surface
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => field.onChange(!isOn)}
    >
      <Fill>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Text variant="detail">{hint}</Text>}
      </Fill>
      <Track $isOn={isOn}>
        <Badge $color="card" $size={26} $isRound />
      </Track>
    </Surface>
  );
}

const Surface = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${touchTargets.standard}px;
`;

const Track = styled.View<{ $isOn: boolean }>`
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 54px;
  padding: 3px;
  border-radius: ${radii.full}px;
  background-color: ${({ $isOn }) => ($isOn ? colors.accent : colors.outline)};
`;
