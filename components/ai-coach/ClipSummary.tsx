import { formatPracticeDate } from '@clubform/domain/dates';
import type { Video } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Card } from '@/components/ui/Card';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { VideoThumbnail } from '@/components/videos/VideoThumbnail';
import { useVideoAnalysis } from '@/hooks/analysis/useVideoAnalysis';
import { useMember } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';

/** In points. In a shorter window the card would push the start of most answers out of view. */
const MIN_WINDOW_HEIGHT = 600;

/** The clip under discussion. It gives its space to the conversation when that has little. */
export function ClipSummary({ video }: { video: Video }): ReactElement | null {
  const user = useUser();
  const athlete = useMember(video.owner_id);
  const analysis = useVideoAnalysis(video);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT;
  if (isKeyboardVisible || isWindowShort) return null;

  const repetitionCount =
    analysis.status === 'ready' && analysis.data.error === null
      ? analysis.data.repetitions.length
      : 0;
  const details = compact([
    formatPracticeDate(video.practiced_on),
    repetitionCount > 1 && `${repetitionCount} reps`,
    video.score === null && 'No score',
    video.owner_id !== user.id && athlete.displayName,
  ]);
  return (
    <View className="px-5 pb-1">
      <SpringPressable role="link" onPress={() => router.dismissTo(`/videos/${video.id}`)}>
        <Card className="flex-row items-center gap-3 p-2 pr-4">
          <VideoThumbnail video={video} hasBadges={false} className="h-14 w-14" />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {video.movement_label}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          </View>
          {video.score !== null && (
            <Text variant="heading" isNumeric>
              {video.score}
            </Text>
          )}
        </Card>
      </SpringPressable>
    </View>
  );
}
