import { formatPlaybackTime, formatPracticeDate } from '@clubform/domain/dates';
import type { Video } from '@clubform/domain/documents/video';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { describeVideoStatus } from '@/components/videos/describeVideoStatus';
import { VideoThumbnail } from '@/components/videos/VideoThumbnail';

interface VideoRowProps {
  video: Video;
  trailing?: ReactNode;
  onPress?(): void;
}

export function VideoRow({ video, ...rowProps }: VideoRowProps): ReactElement {
  const details = [
    formatPracticeDate(video.practiced_on),
    formatPlaybackTime(video.duration_s),
    video.score === null ? describeVideoStatus(video) : `Score\u00A0${video.score}`,
  ];
  return (
    <ListRow
      label={video.movement_label}
      description={details.join(' · ')}
      leading={<VideoThumbnail video={video} hasBadges={false} className="h-14 w-14" />}
      {...rowProps}
    />
  );
}
