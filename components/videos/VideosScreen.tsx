import { formatCount } from '@clubform/domain/plural';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/members/useMember';
import { useTeamSession } from '@/hooks/session/useSession';
import { useVideoGrid, type VideoGridData } from '@/hooks/videos/useVideoGrid';
import type { VideoFilter } from '@/services/videos/videoQueries';
import { VideoFilterBar } from './VideoFilterBar';
import { VideoGrid } from './VideoGrid';
import { EmptyVideoGrid, VideoGridSkeleton } from './VideoGridStates';

/** "20+" while more pages exist, because an exact count would read the whole index. */
function formatClipCount({ query, items }: VideoGridData): string {
  const hasMore = query.status === 'ready' && query.hasMore;
  return hasMore ? `${items.length}+ clips` : formatCount(items.length, 'clip');
}

function GridContent({ grid, filter }: { grid: VideoGridData; filter: VideoFilter }): ReactElement {
  const { query, items } = grid;
  const hasMore = query.status === 'ready' && query.hasMore;
  if (items.length > 0 || hasMore) return <VideoGrid key={JSON.stringify(filter)} {...grid} />;
  if (query.status !== 'ready')
    return <QueryFallback query={query} skeleton={<VideoGridSkeleton />} />;
  return <EmptyVideoGrid filter={filter} />;
}

/** A player's own clips, or for a coach the whole team's, with filters. */
export function VideosScreen(): ReactElement {
  const { team, user, isCoach } = useTeamSession();
  const [coachFilter, setCoachFilter] = useState<VideoFilter>({
    ownerId: null,
    needsFeedback: false,
  });
  const filter = isCoach ? coachFilter : { ownerId: user.id, needsFeedback: false };
  const grid = useVideoGrid(filter);
  // The selected chip can be scrolled out of view, so the header names the player too.
  const owner = useMember(filter.ownerId ?? user.id);
  const overline = compact([
    grid.items.length > 0 ? formatClipCount(grid) : team.name,
    owner.userId !== user.id && owner.displayName,
  ]).join(' · ');

  return (
    <Screen>
      <TabHeader title="Videos" overline={overline}>
        <IconButton
          icon={Upload}
          label="Upload a clip"
          variant="accent"
          onPress={() => router.push('/upload')}
        />
      </TabHeader>
      <OfflineBanner />
      {isCoach && (
        <View className="pb-1.5">
          <VideoFilterBar filter={filter} onChange={setCoachFilter} />
        </View>
      )}
      <GridContent grid={grid} filter={filter} />
    </Screen>
  );
}
