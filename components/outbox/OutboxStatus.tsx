import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { useUser } from '@/hooks/session/useSession';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { retryOutboxItem } from '@/stores/outboxStore';
import { showErrorToast } from '@/stores/toastStore';
import { DiscardSheet } from './DiscardSheet';
import { getRejectionReason } from './rejectionReason';

interface OutboxStatusProps {
  entry: OutboxEntry;
  align?: 'start' | 'end';
  /** Offers Discard before a rejection too. */
  isAlwaysDiscardable?: boolean;
}

/** "Pending" and, for a rejected entry, the reason with Retry and Discard. */
export function OutboxStatus({
  entry,
  align = 'start',
  isAlwaysDiscardable = false,
}: OutboxStatusProps): ReactElement | null {
  const user = useUser();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isRejected = entry.status === 'rejected';
  const rejectionReason = isRejected ? getRejectionReason(entry, user.team_ids) : undefined;
  useAnnouncement(rejectionReason);
  if (entry.status === 'sent') return null;

  const tone = isRejected ? 'danger' : 'muted';
  return (
    <View className={cn('shrink', align === 'end' ? 'items-end' : 'items-start')}>
      <View className="flex-row items-center gap-1.5">
        <Icon as={isRejected ? CircleAlert : Clock} tone={tone} size={13} />
        <Text variant="caption" tone={tone}>
          Pending
        </Text>
      </View>
      {isRejected && (
        <Text
          role="alert"
          variant="caption"
          tone="muted"
          className={cn(align === 'end' && 'text-right')}
        >
          {rejectionReason}
        </Text>
      )}
      {(isRejected || isAlwaysDiscardable) && (
        <View className="flex-row flex-wrap gap-x-2">
          {isRejected && (
            <Chip
              label="Retry"
              icon={RotateCw}
              onPress={() => retryOutboxItem(entry.id).catch(showErrorToast)}
            />
          )}
          <Chip label="Discard" onPress={() => setIsConfirmingDiscard(true)} />
        </View>
      )}
      <DiscardSheet
        entry={entry}
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}
