import type { AngleSeries } from '@clubform/domain/documents/analysis';
import { formatMeasuredValue } from '@clubform/domain/measurements';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useScrubGesture } from '@/hooks/playback/useScrubGesture';
import { usePalette } from '@/hooks/theme/useTheme';
import type { PlaybackStore } from '@/stores/playbackStore';
import { createSeriesPath, getAxisRange, getChartY, type DegreeRange } from './angleChartGeometry';
import { AngleCursor } from './AngleCursor';

const PLOT_HEIGHT = 132;
/** Keeps a line at the axis limit from being clipped. */
const PLOT_PADDING = 2;

interface AngleChartProps {
  series: AngleSeries;
  degreeRange: DegreeRange;
  playback: PlaybackStore;
}

/** One angle over the whole clip. Its cursor follows playback, and dragging it scrubs the video. */
export function AngleChart({ series, degreeRange, playback }: AngleChartProps): ReactElement {
  const palette = usePalette();
  const [{ width }, onPlotLayout] = useLayoutSize();
  const gesture = useScrubGesture(playback, 0, width);
  const durationSec = useStore(playback, ({ range, fps }) => range.last / fps);

  const axis = getAxisRange(degreeRange);
  const ticks = [axis.max, (axis.min + axis.max) / 2, axis.min];
  const size = { width, height: PLOT_HEIGHT };
  const svgHeight = PLOT_HEIGHT + 2 * PLOT_PADDING;
  return (
    <View aria-hidden className="flex-row gap-2 pt-7">
      <View className="-my-2 items-end justify-between">
        {ticks.map((degrees) => (
          <Text key={degrees} variant="caption" tone="muted" isNumeric>
            {formatMeasuredValue(degrees, 'degrees')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="angle-chart"
          collapsable={false}
          onLayout={onPlotLayout}
          style={{ flex: 1, height: PLOT_HEIGHT }}
        >
          <Svg
            width={width}
            height={svgHeight}
            viewBox={`0 ${-PLOT_PADDING} ${width} ${svgHeight}`}
            style={[StyleSheet.absoluteFill, { top: -PLOT_PADDING }]}
          >
            {ticks.map((degrees) => {
              const y = getChartY(degrees, axis, PLOT_HEIGHT);
              return <Line key={degrees} x2={width} y1={y} y2={y} stroke={palette.border} />;
            })}
            <Path
              d={createSeriesPath(series, axis, durationSec, size)}
              fill="none"
              stroke={palette.accent}
              strokeWidth={2.25}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </Svg>
          <AngleCursor series={series} axis={axis} size={size} playback={playback} />
        </View>
      </GestureDetector>
    </View>
  );
}
