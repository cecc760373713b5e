import { formatPlaybackTime } from '@clubform/domain/dates';
import type { Finding } from '@clubform/domain/documents/analysis';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import { preventAmountWrap } from '@/lib/drillText';
import type { FindingKind, PlaybackStore } from '@/stores/playbackStore';
import { RangeBar } from './RangeBar';

interface FindingCardProps {
  finding: Finding;
  kind: FindingKind;
  playback: PlaybackStore;
}

const SELECTED_BORDERS = { improvement: 'border-accent/60', strength: 'border-success/60' };

export function FindingCard({ finding, kind, playback }: FindingCardProps): ReactElement {
  const isSelected = useStore(
    playback,
    ({ highlight }) => highlight?.finding.text === finding.text,
  );

  return (
    <Pressable
      role="button"
      testID={`finding-${kind}`}
      accessibilityHint="Shows this moment in the video"
      onPress={() => playback.getState().showFinding({ finding, kind })}
      className="active:opacity-80"
    >
      <Card className={cn('gap-2.5', isSelected && SELECTED_BORDERS[kind])}>
        <View className="flex-row items-center gap-3">
          <Text variant="strong" className="flex-1">
            {finding.title}
          </Text>
          <View className="flex-row items-center gap-1.5 rounded-full bg-raised px-2.5 py-1">
            <Icon as={Play} size={12} />
            <Text variant="label" isNumeric className="font-semibold">
              {formatPlaybackTime(finding.t_sec)}
            </Text>
          </View>
        </View>
        <Text tone="muted">{finding.text}</Text>
        <RangeBar measurement={finding} kind={kind} />
        {finding.drill !== null && (
          <View className="flex-row items-center gap-2.5 rounded-xl bg-raised px-3 py-2.5">
            <Icon as={Dumbbell} size={16} />
            <Text variant="label" className="flex-1 font-normal">
              <Text variant="label" className="font-semibold">
                Try:{' '}
              </Text>
              {preventAmountWrap(finding.drill)}
            </Text>
          </View>
        )}
      </Card>
    </Pressable>
  );
}
