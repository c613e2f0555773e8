import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, type ColorName } from '../../theme/tokens';
import { Text } from './Text';

// The most characters that fit at figure size in a third of a 320-point screen.
const MAX_LARGE_LENGTH = 6;

interface Figure {
  value: string;
  label: string;
  color?: ColorName;
}

export function FigureStrip({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Strip>
      {figures.map(({ value, label, color = 'accent' }, index) => (
        <Cell key={label} accessible role="group" aria-label={`${label}: ${value}`} $hasDivider={index > 0}>
          <ValueBox>
            <Text
              variant={value.length > MAX_LARGE_LENGTH ? 'strong' : 'figure'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCompact
            >
              {value}
            </Text>
          </ValueBox>
          <Text variant="caption" align="center" isCompact>
            {label}
          </Text>
        </Cell>
      ))}
    </Strip>
  );
}

const Strip = styled.View`
  flex-direction: row;
`;

const Cell = styled.View<{ $hasDivider: boolean }>`
  flex: 1;
  padding: 0 2px;
  border-left-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-color: ${colors.hairline};
`;

const ValueBox = styled.View`
  align-items: center;
  justify-content: center;
  min-height: 30px;
`;
