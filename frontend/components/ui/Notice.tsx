import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Layout';
import { Text } from './Text';

const KINDS = {
  info: { tone: 'accent', icon: 'information-circle' },
  success: { tone: 'clear', icon: 'checkmark-circle' },
  warning: { tone: 'faulted', icon: 'alert-circle' },
  error: { tone: 'alert', icon: 'alert-circle' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
}

/** An inline message, which a screen reader announces when it appears. */
export function Notice({ message, kind = 'info' }: NoticeProps): ReactNode {
  const { tone, icon } = KINDS[kind];
  useAnnouncement(message);
  return (
    <Surface role={kind === 'error' ? 'alert' : 'status'} $tone={tone}>
      <Icon name={icon} color={tones[tone].color} />
      <Fill>
        <Text variant="control" color={tones[tone].color}>
          {message}
        </Text>
      </Fill>
    </Surface>
  );
}

const Surface = styled(Row)<{ $tone: Tone }>`
  padding: 12px;
  border-radius: ${radii.control}px;
  background-color: ${({ $tone }) => colors[tones[$tone].tint]};
`;
