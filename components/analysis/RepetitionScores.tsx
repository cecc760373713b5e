import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import { findRepetitionIndex } from '@/lib/playback/repetitionLabel';
import type { PlaybackStore } from '@/stores/playbackStore';

const POINTS_PER_SCORE = 0.56;
const MIN_BAR_HEIGHT = 4;

export function RepetitionScores({
  movement,
  playback,
}: {
  movement: ScoredMovement;
  playback: PlaybackStore;
}): ReactElement {
  const currentIndex = useStore(playback, ({ frameIndex, fps }) =>
    findRepetitionIndex(movement, frameIndex, fps),
  );
  return (
    <Card className="gap-2 px-0">
      <Text role="heading" variant="strong" className="px-4">
        Score per rep
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-3"
      >
        {movement.repetitions.map(({ score, key_event_sec }, index) => (
          <Pressable
            key={key_event_sec}
            role="button"
            aria-label={`Rep ${index + 1}, ${score === null ? 'not scored' : `score ${score}`}`}
            onPress={() => playback.getState().pauseAtTime(key_event_sec)}
            className="min-w-11 grow items-center justify-end gap-1 active:opacity-70"
          >
            <Text variant="label" isNumeric className="font-semibold">
              {score ?? '–'}
            </Text>
            <View
              className={cn('w-7 rounded-md', index === currentIndex ? 'bg-accent' : 'bg-muted/35')}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (score ?? 0) * POINTS_PER_SCORE) }}
            />
            <Text
              variant="caption"
              tone={index === currentIndex ? 'foreground' : 'muted'}
              isNumeric
            >
              {index + 1}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </Card>
  );
}
