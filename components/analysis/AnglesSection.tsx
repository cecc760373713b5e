import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import { formatMeasuredValue } from '@clubform/domain/measurements';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PlaybackStore } from '@/stores/playbackStore';
import { AngleChart } from './AngleChart';
import { getDegreeRange } from './angleChartGeometry';
import { RepetitionScores } from './RepetitionScores';

interface AnglesSectionProps {
  analysis: ScoredAnalysis;
  playback: PlaybackStore;
}

function AngleCard({ analysis, playback }: AnglesSectionProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const measuredSeries = analysis.angle_series.filter(getDegreeRange);
  const series = measuredSeries[selectedIndex];
  const degreeRange = series && getDegreeRange(series);
  if (!series || !degreeRange) {
    return (
      <Notice
        icon={EyeOff}
        message="No joint angles could be measured from this view. Try filming from the side."
      />
    );
  }

  const [min, max] = [degreeRange.min, degreeRange.max].map((degrees) =>
    formatMeasuredValue(degrees, 'degrees'),
  );
  return (
    <Card className="gap-2 pt-3">
      <View className="flex-row flex-wrap gap-x-2">
        {measuredSeries.map(({ name }, index) => (
          <Chip
            key={name}
            label={name}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <AngleChart series={series} degreeRange={degreeRange} playback={playback} />
      <Text variant="caption" tone="muted" className="mt-2">
        {`${series.name} goes from ${min} to ${max} in this clip. Drag the chart to move through it.`}
      </Text>
    </Card>
  );
}

export function AnglesSection({ analysis, playback }: AnglesSectionProps): ReactElement {
  return (
    <>
      <AngleCard analysis={analysis} playback={playback} />
      {analysis.repetitions.length > 1 && (
        <RepetitionScores movement={analysis} playback={playback} />
      )}
    </>
  );
}
