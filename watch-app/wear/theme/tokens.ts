// The phone's hues, lightened for a black screen. Theme.swift holds the same colours.

export const colors = {
  background: '#000000',
  surface: '#2B2926',
  text: '#FAF7F2',
  secondaryText: '#C9C2B6',
  textOnFill: '#14120F',
  accent: '#6FD3C3',
  fault: '#FFC24D',
  refusal: '#8EC5FF',
  danger: '#F2897F',
} as const;

/** The smallest supported screen, in points. Font sizes are for this diameter and scale up with it. */
export const BASE_DIAMETER = 192;

export const fontSizes = { caption: 12, label: 14, title: 18, figure: 28 } as const;

export const GAP = 3;
export const MIN_TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.7;
