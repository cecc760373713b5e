import type { Post } from '@clubform/domain/documents/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useOutboxEntries } from '../outbox/useOutbox';
import { useUser } from '../session/useSession';

/** Within this scroll offset, in points, the reader is at the top and sees new posts appear. */
export const TOP_OFFSET_THRESHOLD = 48;

export interface NewPosts {
  /** true when a teammate has posted since the reader scrolled away from the top. */
  hasNewPosts: boolean;
  scrollToTop(): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** FlashList keeps the visible posts in position when one is inserted; this reveals the new one. */
export function useNewPosts<Item extends Post>(
  listRef: RefObject<FlashListRef<Item> | null>,
  posts: Item[],
): NewPosts {
  const user = useUser();
  const newestTimeMs = posts.find((post) => post.author_id !== user.id)?.created_at ?? 0;
  /** newestTimeMs when the reader left the top; null while they are there. */
  const [seenTimeMs, setSeenTimeMs] = useState<number | null>(null);

  const firstPostId = posts[0]?.id;
  const unsentPostId = useOutboxEntries('post').at(-1)?.id;
  const revealFirstPost = useEffectEvent(() => {
    const isJustWritten = firstPostId !== undefined && firstPostId === unsentPostId;
    if (seenTimeMs === null || isJustWritten) listRef.current?.scrollToOffset({ offset: 0 });
  });
  useEffect(() => revealFirstPost(), [firstPostId]);

  return {
    hasNewPosts: seenTimeMs !== null && newestTimeMs > seenTimeMs,
    // Not animated: a post that arrives during the animation would stop it short of the top.
    scrollToTop(): void {
      setSeenTimeMs(null);
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
    onScroll({ nativeEvent }): void {
      const isAtTop = nativeEvent.contentOffset.y <= TOP_OFFSET_THRESHOLD;
      setSeenTimeMs((timeMs) => (isAtTop ? null : (timeMs ?? newestTimeMs)));
    },
  };
}
