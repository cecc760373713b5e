import type { Video } from '@clubform/domain/documents/video';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { describeVideoStatus } from './describeVideoStatus';
import { GridTile } from './GridTile';
import { VideoThumbnail } from './VideoThumbnail';

export const VideoTile = memo(function VideoTile({ video }: { video: Video }): ReactElement {
  // A square crop of a portrait clip cuts off the athlete's head and feet.
  const isPortrait = video.rendition !== null && video.rendition.height > video.rendition.width;
  return (
    <GridTile
      ownerId={video.owner_id}
      movementLabel={video.movement_label}
      practicedOn={video.practiced_on}
      statusLabel={describeVideoStatus(video)}
      onPress={() => router.push(`/videos/${video.id}`)}
    >
      <VideoThumbnail video={video} contentFit={isPortrait ? 'contain' : 'cover'} />
    </GridTile>
  );
});
