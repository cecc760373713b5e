import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useTeamSession } from '@/hooks/session/useSession';
import { usePalette } from '@/hooks/theme/useTheme';
import type { GridItem, VideoGridData } from '@/hooks/videos/useVideoGrid';
import { UploadControls } from './UploadControls';
import { UploadTile } from './UploadTile';
import { VideoTile } from './VideoTile';

// With each tile's own 6 pt, this gives the 20 pt page margin.
const CONTENT_STYLE = { paddingHorizontal: 14, paddingTop: 4 };
// A new clip should appear at the top, not scroll the list to keep the previous one in position.
const NO_POSITION_ANCHOR = { disabled: true };

function isAwaitingAnalysis(item: GridItem, userId: string): boolean {
  if (item.kind === 'upload') return item.upload.status === 'pending';
  const { owner_id, status } = item.video;
  return owner_id === userId && (status === 'uploaded' || status === 'analyzing');
}

export function VideoGrid({ query, items }: VideoGridData): ReactElement {
  const { user } = useTeamSession();
  const palette = usePalette();
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const refresh = useMutation({ mutationFn: query.refresh });
  const [openUploadId, setOpenUploadId] = useState<string | null>(null);
  const openItem = items.find((item) => item.id === openUploadId);
  const hasMore = query.status === 'ready' && query.hasMore;
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        numColumns={2}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({ item }) =>
          item.kind === 'video' ? (
            <VideoTile video={item.video} />
          ) : (
            <UploadTile upload={item.upload} onPress={() => setOpenUploadId(item.id)} />
          )
        }
        ListHeaderComponent={
          items.some((item) => isAwaitingAnalysis(item, user.id)) ? (
            <PushPrompt category="analysis" className="mx-1.5 mb-4" />
          ) : null
        }
        ListFooterComponent={hasMore ? <LoadingFooter /> : null}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
            tintColor={palette.muted}
          />
        }
        onEndReached={query.loadMore}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={CONTENT_STYLE}
      />
      {openItem?.kind === 'upload' && (
        <Sheet isOpen title={openItem.upload.movementLabel} onClose={() => setOpenUploadId(null)}>
          <UploadControls upload={openItem.upload} />
        </Sheet>
      )}
    </>
  );
}
