import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BlockSheet } from './BlockSheet';

interface BlockedContentStateProps {
  userId: string;
  noun: 'post' | 'video';
}

/** Replaces a post or video whose author, userId, the reader has blocked. */
export function BlockedContentState({ userId, noun }: BlockedContentStateProps): ReactElement {
  const [isUnblocking, setIsUnblocking] = useState(false);
  return (
    <EmptyState icon={Ban} title={`This ${noun} is from someone you blocked`}>
      <Button
        label="Unblock"
        variant="secondary"
        size="pill"
        onPress={() => setIsUnblocking(true)}
      />
      <BlockSheet userId={isUnblocking ? userId : null} onClose={() => setIsUnblocking(false)} />
    </EmptyState>
  );
}
