import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { createAxis } from '../../domain/statistics/axisTicks';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { PLOT_LEFT, PlotFrame, toPlotY } from './PlotFrame';

const DOT_RADIUS = 3.5;
const MAX_REFERENCE_WIDTH = 24;

interface LinePoint {
  value: number;
  /** Drawn as a short level line at the same x. */
  reference: number | null;
  isFilled: boolean;
}

interface LineChartProps {
  points: LinePoint[];
  axisTitle: string;
  startLabel: string;
  endLabel: string;
  summary: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Points are evenly spaced in order, so that several runs on one day do not overlap. */
export function LineChart({
  points,
  axisTitle,
  startLabel,
  endLabel,
  summary,
  selectedIndex,
  onSelect,
}: LineChartProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const values = points.flatMap(({ value, reference }) => [value, reference ?? value]);
  const axis = createAxis(Math.min(...values), Math.max(...values));
  const slotWidth = (width - PLOT_LEFT - 2 * DOT_RADIUS) / points.length;
  const marks = points.map((point, index) => ({
    ...point,
    x: PLOT_LEFT + slotWidth * (index + 0.5),
    y: toPlotY(point.value, axis),
  }));
  const selectedMark = marks[selectedIndex];

  const referenceWidth = Math.min(MAX_REFERENCE_WIDTH, slotWidth - 1);
  const referencePath = marks
    .map(({ x, reference }) =>
      reference === null ? '' : `M${x - referenceWidth / 2} ${toPlotY(reference, axis)}h${referenceWidth}`,
    )
    .join('');
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSelect(clamp(Math.floor((x - PLOT_LEFT) / slotWidth), 0, points.length - 1)));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View onLayout={onLayout} collapsable={false}>
        <PlotFrame width={width} axis={axis} axisTitle={axisTitle} summary={summary}>
          <Path d={referencePath} stroke={colors.coral} strokeWidth={2} />
          <Path
            d={`M${marks.map(({ x, y }) => `${x} ${y}`).join('L')}`}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinejoin="round"
            fill="none"
          />
          <Path
            d={drawDots(marks.filter((mark) => !mark.isFilled))}
            stroke={colors.accent}
            strokeWidth={1.5}
            fill={colors.card}
          />
          <Path
            d={drawDots(marks.filter((mark) => mark.isFilled))}
            stroke={colors.accent}
            strokeWidth={1.5}
            fill={colors.accent}
          />
          {selectedMark && (
            <Circle
              cx={selectedMark.x}
              cy={selectedMark.y}
              r={2 * DOT_RADIUS}
              stroke={colors.text}
              strokeWidth={2}
              fill="none"
            />
          )}
        </PlotFrame>
        <LabelRow aria-hidden $isCentred={startLabel === endLabel}>
          {[...new Set([startLabel, endLabel])].map((label) => (
            <Text key={label} variant="caption" isCompact>
              {label}
            </Text>
          ))}
        </LabelRow>
      </View>
    </GestureDetector>
  );
}

/** One path for all the dots, because each SVG element is a native view. */
function drawDots(centres: { x: number; y: number }[]): string {
  const drawHalfCircle = (dx: number): string => `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0 ${dx} 0`;
  return centres
    .map(
      ({ x, y }) =>
        `M${x - DOT_RADIUS} ${y}${drawHalfCircle(2 * DOT_RADIUS)}${drawHalfCircle(-2 * DOT_RADIUS)}`,
    )
    .join('');
}

const LabelRow = styled.View<{ $isCentred: boolean }>`
  flex-direction: row;
  justify-content: ${({ $isCentred }) => ($isCentred ? 'center' : 'space-between')};
  margin-left: ${PLOT_LEFT}px;
`;
