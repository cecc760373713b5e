import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { VideoThumbnail } from '@/components/videos/VideoThumbnail';
import { useAttachedVideo } from '@/hooks/timeline/useAttachedVideo';

/** Renders nothing for a deleted video, so that the post reads as if it never had one. */
export function PostVideo({ videoId }: { videoId: string }): ReactElement | null {
  const attachment = useAttachedVideo(videoId);
  if (attachment.status === 'missing') return null;
  if (attachment.status === 'loading') return <SkeletonBlock className="aspect-[3/2] w-full" />;

  const { video } = attachment;
  // Cropping a portrait picture to a wide frame would cut off the athlete's head and feet.
  const isPortrait = video.rendition !== null && video.rendition.height > video.rendition.width;
  const scoreSuffix = video.score === null ? '' : `, score ${video.score}`;
  return (
    <Pressable
      role="link"
      aria-label={`Watch ${video.movement_label}${scoreSuffix}`}
      onPress={() => router.push(`/videos/${video.id}`)}
      className="active:opacity-80"
    >
      <VideoThumbnail
        video={video}
        contentFit={isPortrait ? 'contain' : 'cover'}
        className={isPortrait ? 'aspect-square w-full' : 'aspect-[3/2] w-full'}
      />
      <Badge
        tone="on-scrim"
        label={video.movement_label}
        className="absolute left-2 top-2 max-w-[50%]"
      />
    </Pressable>
  );
}
