import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { ContentMenuState } from '@/components/moderation/ContentMenu';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useTeamSession } from '@/hooks/session/useSession';
import { useTimeline } from '@/hooks/timeline/useTimeline';
import { PostList } from './PostList';
import { PostMenu } from './PostMenu';
import { PostSkeleton } from './PostSkeleton';

function openNewPost(): void {
  router.push('/posts/new');
}

function TimelineContent({
  onOpenMenu,
}: {
  onOpenMenu(state: ContentMenuState): void;
}): ReactElement {
  const { query, posts } = useTimeline();
  const skeleton = <PostSkeleton postCount={2} />;

  if (posts.length > 0) return <PostList query={query} posts={posts} onOpenMenu={onOpenMenu} />;
  if (query.status !== 'ready' || query.hasMore) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <ScrollContent className="px-0">
      <EmptyState
        icon={Megaphone}
        title="No posts yet — share today's practice."
        description="Only your teammates and coaches can see what you post."
      >
        <Button label="Write a post" variant="tinted" size="pill" onPress={openNewPost} />
      </EmptyState>
    </ScrollContent>
  );
}

export function TimelineScreen(): ReactElement {
  const { team } = useTeamSession();
  const [menu, setMenu] = useState<ContentMenuState | null>(null);
  return (
    <Screen>
      <TabHeader title="Timeline" overline={team.name} overlineIcon={Lock}>
        <NotificationBell />
        <IconButton icon={Plus} label="New post" variant="accent" onPress={openNewPost} />
      </TabHeader>
      <OfflineBanner detail="Posts send when you're back." />
      <TimelineContent onOpenMenu={setMenu} />
      <PostMenu state={menu} onChange={setMenu} />
    </Screen>
  );
}
