import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { Axis } from '../../domain/statistics/axisTicks';
import { colors, fonts, fontSizes } from '../../theme/tokens';

export const PLOT_LEFT = 36;
const PLOT_HEIGHT = 184;
const AXIS_TEXT_PROPS = {
  fontFamily: fonts.regular,
  fontSize: fontSizes.caption,
  fill: colors.secondaryText,
};

const PLOT_TOP = 40;
const PLOT_BOTTOM = PLOT_HEIGHT - 8;

interface PlotFrameProps {
  width: number;
  axis: Axis;
  axisTitle: string;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  children: ReactNode;
}

export function toPlotY(value: number, { min, max }: Axis): number {
  return PLOT_BOTTOM - ((value - min) / (max - min)) * (PLOT_BOTTOM - PLOT_TOP);
}

/** The labelled vertical axis and grid lines behind a chart's marks. */
export function PlotFrame({ width, axis, axisTitle, summary, children }: PlotFrameProps): ReactNode {
  const gridPath = axis.ticks.map((tick) => `M${PLOT_LEFT} ${toPlotY(tick, axis)}H${width}`).join('');
  return (
    <View accessible role="img" aria-label={summary} style={{ height: PLOT_HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT}>
          <SvgText {...AXIS_TEXT_PROPS} x={0} y={14}>
            {axisTitle}
          </SvgText>
          <Path d={gridPath} stroke={colors.hairline} />
          {axis.ticks.map((tick) => (
            <SvgText
              key={tick}
              {...AXIS_TEXT_PROPS}
              x={PLOT_LEFT - 5}
              y={toPlotY(tick, axis) + 4}
              textAnchor="end"
            >
              {tick >= 1000 ? `${tick / 1000}k` : String(tick)}
            </SvgText>
          ))}
          {children}
        </Svg>
      )}
    </View>
  );
}
