import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useScrollToTop } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import type { ContentMenuState } from '@/components/moderation/ContentMenu';
import { Button } from '@/components/ui/Button';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { usePalette } from '@/hooks/theme/useTheme';
import { TOP_OFFSET_THRESHOLD, useNewPosts } from '@/hooks/timeline/useNewPosts';
import type { Timeline, TimelinePost } from '@/hooks/timeline/useTimeline';
import { runOnline } from '@/services/runOnline';
import { showErrorToast } from '@/stores/toastStore';
import { PostCard } from './PostCard';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingTop: 4 };

function getItemType(post: TimelinePost): string {
  return post.video_id === null ? 'text' : 'video';
}

interface PostListProps extends Timeline {
  onOpenMenu(state: ContentMenuState): void;
}

export function PostList({ query, posts, onOpenMenu }: PostListProps): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<TimelinePost>>(null);
  const { hasNewPosts, scrollToTop, onScroll } = useNewPosts(listRef, posts);
  const refresh = useMutation({
    mutationFn: () => runOnline(query.refresh),
    onError: showErrorToast,
  });
  const hasMore = query.status === 'ready' && query.hasMore;
  // Beneath a screen opened by a link, the list has no height and would page without end.
  const isFocused = useIsFocused();
  useScrollToTop(listRef);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="timeline"
        data={posts}
        keyExtractor={(post) => post.id}
        getItemType={getItemType}
        renderItem={({ item }) => <PostCard post={item} onOpenMenu={onOpenMenu} />}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: TOP_OFFSET_THRESHOLD }}
        onScroll={onScroll}
        onEndReached={isFocused ? query.loadMore : undefined}
        onEndReachedThreshold={1.5}
        ListFooterComponent={hasMore ? <LoadingFooter /> : <View className="h-4" />}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
            tintColor={palette.muted}
            colors={[palette.accent]}
            progressBackgroundColor={palette.raised}
          />
        }
      />
      {hasNewPosts && (
        <View className="absolute top-2 self-center">
          <Button
            label="New posts"
            icon={ArrowUp}
            variant="inverse"
            size="pill"
            onPress={scrollToTop}
          />
        </View>
      )}
    </View>
  );
}
