import { formatInviteCode } from '@clubform/domain/inviteCode';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { copyText } from '@/components/ui/copyText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

interface InviteCodePanelProps {
  code: string;
  caption?: string;
  isExpired?: boolean;
  /** Actions after Copy. */
  children?: ReactNode;
}

export function InviteCodePanel({
  code,
  caption = 'Invite code',
  isExpired = false,
  children,
}: InviteCodePanelProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-xl bg-raised py-3 pl-3.5 pr-1">
      <View className="pr-3">
        <Text variant="caption" tone={isExpired ? 'danger' : 'muted'}>
          {caption}
        </Text>
        <Text
          testID="invite-code"
          variant="heading"
          tone={isExpired ? 'muted' : 'foreground'}
          accessibilityLabel={[...code].join(' ')}
          className={cn('tracking-[2px]', isExpired && 'line-through')}
        >
          {formatInviteCode(code)}
        </Text>
      </View>
      <View className="-ml-3 flex-row">
        {!isExpired && <IconButton icon={Copy} label="Copy code" onPress={() => copyText(code)} />}
        {children}
      </View>
    </View>
  );
}
