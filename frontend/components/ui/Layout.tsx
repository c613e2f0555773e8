// The boxes that screens are laid out with.

import styled from 'styled-components/native';
import { colors, spacing } from '../../theme/tokens';

interface GapProps {
  $gap?: keyof typeof spacing;
}

export const Column = styled.View<GapProps>`
  gap: ${({ $gap = 'sm' }) => spacing[$gap]}px;
`;

export const Row = styled.View<GapProps & { $align?: 'center' | 'flex-start' | 'stretch' }>`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  gap: ${({ $gap = 'sm' }) => spacing[$gap]}px;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Fill = styled.View`
  flex: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colors.hairline};
`;

/** A row that scrolls sideways, out to the edges of the screen. */
export const ScrollRow = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { gap: spacing.sm, paddingHorizontal: spacing.md },
})`
  flex-grow: 0;
  margin: 0 -${spacing.md}px;
`;
