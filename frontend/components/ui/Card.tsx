// The shadow is a style object, because styled-components turns box-shadow into iOS-only props.

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled, { css } from 'styled-components/native';
import { colors, elevations, radii, spacing } from '../../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <Surface {...viewProps} style={[elevations.low, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  return <TouchableSurface {...touchableProps} style={[elevations.low, style]} />;
}

const surfaceStyle = css`
  gap: ${spacing.md}px;
  padding: ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.card};
`;

const Surface = styled.View`
  ${surfaceStyle}
`;

const TouchableSurface = styled(Touchable)`
  ${surfaceStyle}
`;
