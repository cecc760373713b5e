import { formatRelativeDay } from '@clubform/domain/dates';
import { isSameDay } from 'date-fns';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View, type ViewStyle } from 'react-native';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { Text } from '@/components/ui/Text';

// In an inverted list, flex-end keeps a short conversation at the top.
const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: 20,
  paddingVertical: 12,
};
// A new message moves the list only when the reader is within this distance of the newest one.
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface ChatListProps<Message> {
  /** Newest first. */
  messages: Message[];
  renderMessage(message: Message): ReactElement;
  hasMore?: boolean;
  onLoadMore?(): void;
  /** Above the oldest message, once all have loaded. */
  header?: ReactElement | null;
  /** Below the newest message, such as a TypingIndicator. */
  footer?: ReactElement | null;
  /** The list scrolls to its newest message whenever this changes, such as on sending. */
  scrollKey?: string | number;
}

function DaySeparator({ timestampMs }: { timestampMs: number }): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="py-3 text-center">
      {formatRelativeDay(new Date(timestampMs))}
    </Text>
  );
}

/**
 * A conversation with day separators that loads older pages at the top. It is inverted, so the
 * newest message stays in view when the keyboard opens and older pages do not move the reader.
 */
export function ChatList<Message extends { id: string; created_at: number }>({
  messages,
  renderMessage,
  hasMore = false,
  onLoadMore,
  header,
  footer,
  scrollKey,
}: ChatListProps<Message>): ReactElement {
  const listRef = useRef<FlatList<Message>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [scrollKey]);

  function renderRow({ item, index }: { item: Message; index: number }): ReactElement {
    const previous = messages[index + 1];
    const startsDay = previous ? !isSameDay(previous.created_at, item.created_at) : !hasMore;
    return (
      <View className="pb-2">
        {startsDay && <DaySeparator timestampMs={item.created_at} />}
        {renderMessage(item)}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="chat-list"
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderRow}
      initialNumToRender={20}
      onEndReached={hasMore ? onLoadMore : undefined}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={KEEP_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={footer}
      ListFooterComponent={hasMore ? <LoadingFooter /> : header}
    />
  );
}
