import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { discardOutboxItem } from '@/stores/outboxStore';

interface DiscardSheetProps {
  entry: OutboxEntry;
  isOpen: boolean;
  onClose(): void;
}

export function DiscardSheet({ entry, isOpen, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Discard this ${entry.kind}?`}
      message={`It hasn't been sent. ${entry.body === null ? 'The photo' : 'What you wrote'} will be removed from Clubform on this phone.`}
      confirmLabel={`Discard ${entry.kind}`}
      onConfirm={() => discardOutboxItem(entry.id)}
      onClose={onClose}
    />
  );
}
