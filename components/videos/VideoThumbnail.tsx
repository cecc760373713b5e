import { formatPlaybackTime } from '@clubform/domain/dates';
import type { Video } from '@clubform/domain/documents/video';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ClipFrame, type ClipFit, type ClipStatus } from './ClipFrame';
import { describeVideoStatus } from './describeVideoStatus';

function getPendingStatus(video: Video): ClipStatus | undefined {
  if (video.status === 'analyzed' || video.status === 'failed') return undefined;
  const progress = video.status === 'uploading' ? undefined : video.analysis_progress;
  return { label: describeVideoStatus(video), progress };
}

function VideoBadges({ video }: { video: Video }): ReactElement {
  const { score } = video;
  return (
    <>
      <Badge
        tone="on-scrim"
        label={score === null ? describeVideoStatus(video) : String(score)}
        icon={score === null ? CircleAlert : Sparkles}
        iconTone="accent"
        className="absolute right-2 top-2"
      />
      {video.rendition && (
        <Badge
          tone="on-scrim"
          label={formatPlaybackTime(video.duration_s)}
          className="absolute bottom-2 right-2"
        />
      )}
    </>
  );
}

interface VideoThumbnailProps {
  video: Video;
  contentFit?: ClipFit;
  /** Sets the size. The default is a square as wide as its parent. */
  className?: string;
  /** false for a thumbnail too small for badges. */
  hasBadges?: boolean;
}

/** A clip's picture, with its score and duration or the progress toward them. */
export function VideoThumbnail({
  video,
  contentFit,
  className = 'aspect-square w-full',
  hasBadges = true,
}: VideoThumbnailProps): ReactElement {
  const status = hasBadges ? getPendingStatus(video) : undefined;
  return (
    <ClipFrame
      thumbKey={video.thumb_key}
      status={status}
      contentFit={contentFit}
      className={className}
    >
      {hasBadges && !status && <VideoBadges video={video} />}
    </ClipFrame>
  );
}
