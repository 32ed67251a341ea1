import { area, line } from 'd3-shape';
import { useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/ui/theme';

import { CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './layout';
import { LINE_STYLES } from './lineStyles';
import { splitAtGaps, type ChartSeries, type Sample } from './series';

interface ChartDrawingProps {
  series: ChartSeries;
  layout: ChartLayout;
}

function SeriesLine({ name, series, layout }: ChartDrawingProps & { name: keyof ChartSeries }) {
  const { color, width, dashes } = LINE_STYLES[name];
  const stroke = usePalette()[color];
  const createPath = line<Sample>(
    ({ time }) => layout.getX(time),
    ({ value }) => layout.getY(value),
  );
  const segments = splitAtGaps(series[name]);
  const isolatedSamples = segments.filter((segment) => segment.length === 1).flat();

  return (
    <G>
      <Path
        d={segments.map((segment) => createPath(segment)).join('')}
        fill="none"
        stroke={stroke}
        strokeWidth={width}
        strokeDasharray={dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isolatedSamples.map(({ time, value }) => (
        <Circle key={time} cx={layout.getX(time)} cy={layout.getY(value)} r={2} fill={stroke} />
      ))}
    </G>
  );
}

/** The grid and the lines: everything in the plot that does not follow the cursor. */
export function ChartDrawing({ series, layout }: ChartDrawingProps) {
  const palette = usePalette();
  const gradientId = useId();
  const { plotWidth, nowX, valueTicks, days } = layout;
  const createAreaPath = area<Sample>(
    ({ time }) => layout.getX(time),
    PLOT_BOTTOM,
    ({ value }) => layout.getY(value),
  );

  return (
    <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.accent} stopOpacity={0.32} />
          <Stop offset={1} stopColor={palette.accent} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Rect
        x={nowX}
        y={PLOT_TOP}
        width={plotWidth - nowX}
        height={PLOT_BOTTOM - PLOT_TOP}
        fill={palette.controlFill}
        opacity={0.45}
      />
      <G stroke={palette.divider}>
        {valueTicks.map(({ y, label }) => (
          <Line key={label} x1={0} x2={plotWidth} y1={y} y2={y} />
        ))}
        {days.slice(1).map(({ label, startX }) => (
          <Line key={label} x1={startX} x2={startX} y1={PLOT_TOP} y2={PLOT_BOTTOM + 5} />
        ))}
      </G>
      <Path
        d={splitAtGaps(series.observed)
          .map((segment) => createAreaPath(segment))
          .join('')}
        fill={`url(#${gradientId})`}
      />
      <SeriesLine name="gust" series={series} layout={layout} />
      <SeriesLine name="observed" series={series} layout={layout} />
      <SeriesLine name="model" series={series} layout={layout} />
    </Svg>
  );
}
