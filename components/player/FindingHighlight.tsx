import { formatMeasuredValue } from '@clubform/domain/measurements';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { PALETTES } from '@/constants/colors';
import { computeHighlightGeometry } from '@/lib/playback/highlightGeometry';
import {
  createDotPath,
  createPolylinePath,
  type ProjectedPose,
} from '@/lib/playback/skeletonGeometry';
import type { Size } from '@/lib/playback/videoLayout';
import type { Highlight } from '@/stores/playbackStore';

interface FindingHighlightProps {
  highlight: Highlight;
  pose: ProjectedPose;
  size: Size;
  scale: number;
}

// The highlight lies on video, so its colours do not follow the theme.
const COLORS = { improvement: PALETTES.dark.accent, strength: PALETTES.dark.success };
const LABEL_SIZE = { width: 60, height: 30 };

/** The joints that a finding measured, with the measured value. */
export function FindingHighlight({
  highlight: { finding, kind },
  pose,
  size,
  scale,
}: FindingHighlightProps): ReactElement | null {
  const scaledLabelSize = { width: LABEL_SIZE.width * scale, height: LABEL_SIZE.height * scale };
  const geometry = computeHighlightGeometry(pose, finding, scaledLabelSize, size);
  if (!geometry) return null;

  const { points, guidePath, labelCenter } = geometry;
  const color = COLORS[kind];
  const line = createPolylinePath(points);
  const dots = createDotPath(points);
  return (
    <View testID="finding-highlight" className="absolute inset-0">
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={guidePath}
            stroke={color}
            strokeWidth={2 * scale}
            strokeDasharray={[4 * scale, 4 * scale]}
          />
          <Path d={line} stroke={PALETTES.dark.scrim} strokeWidth={6 * scale} />
          <Path d={dots} stroke={PALETTES.dark.scrim} strokeWidth={12.5 * scale} />
          <Path d={line} stroke={color} strokeWidth={3.5 * scale} />
          <Path d={dots} stroke={color} strokeWidth={10 * scale} />
        </G>
      </Svg>
      <View
        className="absolute items-center justify-center rounded-full"
        style={{
          ...LABEL_SIZE,
          left: labelCenter.x - LABEL_SIZE.width / 2,
          top: labelCenter.y - LABEL_SIZE.height / 2,
          backgroundColor: color,
          transform: [{ scale }],
        }}
      >
        <Text variant="strong" tone="on-accent" isNumeric allowFontScaling={false}>
          {formatMeasuredValue(finding.value, finding.unit)}
        </Text>
      </View>
    </View>
  );
}
