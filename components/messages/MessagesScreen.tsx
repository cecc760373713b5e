import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef, type ReactElement } from 'react';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useThreadSummaries } from '@/hooks/messages/useThreadSummaries';
import { useTeamSession } from '@/hooks/session/useSession';
import type { ThreadSummary } from '@/services/messages/threadSummaries';
import { ThreadRow } from './ThreadRow';

function openRecipientPicker(): void {
  router.push('/messages/new');
}

function NoThreadsState(): ReactElement {
  const { isCoach } = useTeamSession();
  return (
    <ScrollContent className="px-0">
      <EmptyState
        icon={MessageCircle}
        title="No messages yet"
        description={
          isCoach ? 'Give a player feedback, one to one.' : 'Ask your coach a question, one to one.'
        }
      >
        <Button
          label={isCoach ? 'Message a player' : 'Message a coach'}
          variant="secondary"
          size="pill"
          onPress={openRecipientPicker}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function ThreadList(): ReactElement {
  const { query, summaries } = useThreadSummaries();
  const listRef = useRef<FlashListRef<ThreadSummary>>(null);
  useScrollToTop(listRef);

  if (summaries.length === 0) {
    return query.status === 'ready' ? (
      <NoThreadsState />
    ) : (
      <QueryFallback query={query} skeleton={<RowListSkeleton />} />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => <ThreadRow summary={item} />}
      onEndReached={query.loadMore}
      ListFooterComponent={query.status === 'ready' && query.hasMore ? <LoadingFooter /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<PushPrompt category="messages" className="mx-5 mb-2" />}
    />
  );
}

export function MessagesScreen(): ReactElement {
  const { team } = useTeamSession();
  return (
    <Screen>
      <TabHeader title="Messages" overline={team.name} overlineIcon={Lock}>
        <IconButton
          icon={SquarePen}
          label="New message"
          variant="accent"
          onPress={openRecipientPicker}
        />
      </TabHeader>
      <OfflineBanner detail="Messages send when you're back." />
      <ThreadList />
    </Screen>
  );
}
