import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import {
  colors,
  COMPACT_FONT_SCALE,
  fonts,
  fontSizes,
  MAX_FONT_SCALE,
  type ColorName,
} from '../../theme/tokens';

interface VariantStyle {
  size: number;
  font: string;
  color: ColorName;
}

const VARIANTS = {
  title: { size: fontSizes.title, font: fonts.bold, color: 'text' },
  figure: { size: fontSizes.figure, font: fonts.bold, color: 'accent' },
  heading: { size: fontSizes.heading, font: fonts.bold, color: 'text' },
  strong: { size: fontSizes.body, font: fonts.semibold, color: 'text' },
  body: { size: fontSizes.body, font: fonts.regular, color: 'text' },
  control: { size: fontSizes.detail, font: fonts.semibold, color: 'text' },
  detail: { size: fontSizes.detail, font: fonts.regular, color: 'secondaryText' },
  label: { size: fontSizes.caption, font: fonts.semibold, color: 'secondaryText' },
  tag: { size: fontSizes.caption, font: fonts.semibold, color: 'secondaryText' },
  caption: { size: fontSizes.caption, font: fonts.regular, color: 'secondaryText' },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits system text scaling, for text in a box that cannot grow. */
  isCompact?: boolean;
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align = 'left',
  isCompact,
  isTabular,
  ...textProps
}: TextProps): ReactNode {
  const isLarge = VARIANTS[variant].size >= fontSizes.figure;
  return (
    <StyledText
      $variant={variant}
      $color={color ?? VARIANTS[variant].color}
      $align={align}
      $isTabular={isTabular ?? variant === 'figure'}
      maxFontSizeMultiplier={isCompact || isLarge ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

// iOS does not scale a fixed line height to fit, and can then shrink the text to its minimum size.
const StyledText = styled.Text<{
  $variant: TextVariant;
  $color: ColorName;
  $align: string;
  $isTabular: boolean;
}>`
  font-family: ${({ $variant }) => VARIANTS[$variant].font};
  font-size: ${({ $variant }) => VARIANTS[$variant].size}px;
  ${({ $variant, adjustsFontSizeToFit }) => !adjustsFontSizeToFit && `line-height: ${VARIANTS[$variant].size + 6}px;`}
  color: ${({ $color }) => colors[$color]};
  text-align: ${({ $align }) => $align};
  max-width: 100%;
  ${({ $isTabular }) => $isTabular && 'font-variant: tabular-nums;'}
  ${({ $variant }) => $variant === 'label' && 'text-transform: uppercase; letter-spacing: 0.8px;'}
`;
