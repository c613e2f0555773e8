import styled from 'styled-components/native';
import { colors, radii, type ColorName } from '../../theme/tokens';

/** A coloured square or circle that holds an icon or a few characters. */
export const Badge = styled.View<{ $color: ColorName; $size?: number; $isRound?: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size = 50 }) => $size}px;
  height: ${({ $size = 50 }) => $size}px;
  border-radius: ${({ $isRound }) => ($isRound ? radii.full : radii.control)}px;
  background-color: ${({ $color }) => colors[$color]};
`;
