import type { AngleSeries } from '@clubform/domain/documents/analysis';
import { formatMeasuredValue } from '@clubform/domain/measurements';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/theme/useTheme';
import { getRangeFraction } from '@/lib/playback/frames';
import type { Size } from '@/lib/playback/videoLayout';
import type { PlaybackStore } from '@/stores/playbackStore';
import { getChartY, getDegreesAtTime, type DegreeRange } from './angleChartGeometry';

const DOT_SIZE = 10;
const LABEL_WIDTH = 48;

const styles = StyleSheet.create({
  line: { width: 1, height: '100%', pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  },
  label: {
    position: 'absolute',
    top: -26,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.label[0],
    fontVariant: ['tabular-nums'],
  },
});

interface AngleCursorProps {
  series: AngleSeries;
  axis: DegreeRange;
  size: Size;
  playback: PlaybackStore;
}

/** Re-renders on every frame, so it uses plain styles instead of resolving class names. */
export function AngleCursor({ series, axis, size, playback }: AngleCursorProps): ReactElement {
  const { foreground, muted } = usePalette();
  const { frameIndex, fps, range } = useStore(playback);
  const degrees = getDegreesAtTime(series, frameIndex / fps);
  const translateX = size.width * getRangeFraction(frameIndex, range);
  return (
    <View style={[styles.line, { backgroundColor: muted, transform: [{ translateX }] }]}>
      {degrees !== null && (
        <>
          <Text allowFontScaling={false} style={[styles.label, { color: foreground }]}>
            {formatMeasuredValue(degrees, 'degrees')}
          </Text>
          <View
            style={[
              styles.dot,
              {
                backgroundColor: foreground,
                transform: [{ translateY: getChartY(degrees, axis, size.height) }],
              },
            ]}
          />
        </>
      )}
    </View>
  );
}
