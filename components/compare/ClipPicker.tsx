import { formatPracticeDate } from '@clubform/domain/dates';
import type { Video } from '@clubform/domain/documents/video';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useMember } from '@/hooks/members/useMember';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getMovementClipsQuery, type ClipScope } from '@/services/analysis/clipHistoryQueries';

interface ClipPickerProps {
  video: Video;
  onPick(videoId: string): void;
}

function ClipRow({ video, onPick }: ClipPickerProps): ReactElement {
  return (
    <ListRow
      leading={
        video.thumb_key !== null && (
          <MediaImage mediaKey={video.thumb_key} className="h-14 w-14 rounded-xl" />
        )
      }
      label={formatPracticeDate(video.practiced_on)}
      description={useMember(video.owner_id).displayName}
      value={`Score ${video.score}`}
      onPress={() => onPick(video.id)}
    />
  );
}

function ClipList({ video, scope, onPick }: ClipPickerProps & { scope: ClipScope }): ReactElement {
  const { user } = useTeamSession();
  const query = useLiveQuery(getMovementClipsQuery(video, scope));
  if (query.status !== 'ready')
    return <QueryFallback query={query} skeleton={<RowListSkeleton rowCount={3} />} />;

  const clips = query.data.filter(
    (clip) => clip.id !== video.id && !user.blocked_user_ids.includes(clip.owner_id),
  );
  if (clips.length === 0 && !query.hasMore) {
    return (
      <EmptyState
        icon={Columns2}
        title="No other clip yet"
        description={`Other scored “${video.movement_label}” clips show up here.`}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {clips.map((clip) => (
          <ClipRow key={clip.id} video={clip} onPick={onPick} />
        ))}
      </ListGroup>
      {query.hasMore && (
        <Button label="Show older clips" variant="secondary" onPress={query.loadMore} />
      )}
    </>
  );
}

/** Lists the other scored clips of video's movement. */
export function ClipPicker({ video, onPick }: ClipPickerProps): ReactElement {
  const isOwner = useTeamSession().user.id === video.owner_id;
  const [scope, setScope] = useState<ClipScope>('owner');
  const scopeOptions = [
    { value: 'owner', label: isOwner ? 'My clips' : 'Same player' },
    { value: 'team', label: 'Whole team' },
  ] as const;
  return (
    <View className="min-h-80 gap-3">
      <SegmentedControl<ClipScope>
        label="Whose clips"
        options={scopeOptions}
        value={scope}
        onChange={setScope}
      />
      <ClipList video={video} scope={scope} onPick={onPick} />
    </View>
  );
}
