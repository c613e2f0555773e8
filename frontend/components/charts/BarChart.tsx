import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Text as SvgText } from 'react-native-svg';
import styled from 'styled-components/native';
import type { Axis } from '../../domain/statistics/axisTicks';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, fonts, fontSizes, type ColorName } from '../../theme/tokens';
import { Fill } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PLOT_LEFT, PlotFrame, toPlotY } from './PlotFrame';

const MAX_BAR_WIDTH = 44;

interface Bar {
  label: string;
  /** Drawn instead of `label` where that is too wide. */
  shortLabel?: string;
  detail?: string;
  value: number;
  valueText: string;
  color?: ColorName;
}

interface BarChartProps {
  bars: Bar[];
  axis: Axis;
  axisTitle: string;
}

export function BarChart({ bars, axis, axisTitle }: BarChartProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const slotWidth = (width - PLOT_LEFT) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.65);
  const barSummaries = bars.map(
    (bar) => `${bar.label} ${bar.valueText}${bar.detail ? ` (${bar.detail})` : ''}`,
  );

  return (
    <View onLayout={onLayout}>
      <PlotFrame
        width={width}
        axis={axis}
        axisTitle={axisTitle}
        summary={`${axisTitle}: ${barSummaries.join(', ')}`}
      >
        {bars.map(({ label, value, valueText, color = 'accent' }, index) => {
          const centreX = PLOT_LEFT + slotWidth * (index + 0.5);
          const topY = toPlotY(value, axis);
          return (
            <Fragment key={label}>
              <Rect
                x={centreX - barWidth / 2}
                y={topY}
                width={barWidth}
                height={toPlotY(0, axis) - topY}
                rx={4}
                fill={colors[color]}
              />
              <SvgText
                x={centreX}
                y={topY - 6}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={fontSizes.detail}
                fill={colors.text}
              >
                {valueText}
              </SvgText>
            </Fragment>
          );
        })}
      </PlotFrame>
      <LabelRow aria-hidden>
        {bars.map(({ label, shortLabel = label, detail }) => (
          <Fill key={label}>
            <Text variant="tag" color="text" align="center" numberOfLines={1} adjustsFontSizeToFit isCompact>
              {shortLabel}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" align="center" isCompact>
                {detail}
              </Text>
            )}
          </Fill>
        ))}
      </LabelRow>
    </View>
  );
}

const LabelRow = styled.View`
  flex-direction: row;
  margin-left: ${PLOT_LEFT}px;
`;
