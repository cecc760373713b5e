import type { Video } from '@clubform/domain/documents/video';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getUserVideosQuery } from '@/services/videos/videoQueries';
import { VideoRow } from './VideoRow';

interface VideoPickerProps {
  onPick(video: Video): void;
  onUpload(): void;
}

/** The user's own clips, newest first, for a Sheet. */
export function VideoPicker({ onPick, onUpload }: VideoPickerProps): ReactElement {
  const { user, team } = useTeamSession();
  const query = useLiveQuery(getUserVideosQuery(team.id, user.id));
  if (query.status !== 'ready') {
    return (
      <QueryFallback
        query={query}
        skeleton={
          <ListGroup>
            <RowListSkeleton rowCount={3} />
          </ListGroup>
        }
      />
    );
  }

  const videos = query.data.filter((video) => video.status !== 'uploading');
  if (videos.length === 0 && !query.hasMore) {
    return (
      <EmptyState
        icon={Clapperboard}
        title="No clips yet"
        description="Upload one first. Your post is saved as a draft."
      >
        <Button label="Upload a clip" variant="tinted" size="pill" onPress={onUpload} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListGroup>
        {videos.map((video) => (
          <VideoRow key={video.id} video={video} trailing={null} onPress={() => onPick(video)} />
        ))}
      </ListGroup>
      {query.hasMore && (
        <Button label="Show older clips" variant="secondary" size="pill" onPress={query.loadMore} />
      )}
    </>
  );
}
