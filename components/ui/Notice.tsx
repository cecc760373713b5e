import { getErrorMessage } from '@clubform/domain/errors';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { useIsOnline } from '@/hooks/platform/useIsOnline';
import { cn } from '@/lib/classNames';
import { TONE_BACKGROUNDS } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONE_BACKGROUNDS;
  className?: string;
}

/** An inline tip, warning or error. */
export function Notice({ icon, message, tone = 'muted', className }: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={cn(
        'flex-row items-center gap-2.5 rounded-xl px-3.5 py-3',
        TONE_BACKGROUNDS[tone],
        className,
      )}
    >
      <Icon as={icon} tone={tone} size={18} />
      <Text variant="label" tone={tone} className="flex-1 font-normal">
        {message}
      </Text>
    </View>
  );
}

/** The user's text for error; renders nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return <Notice icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />;
}

/** A full-width strip below a header; renders nothing while online. */
export function OfflineBanner({ detail }: { detail?: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="mb-2 flex-row items-center justify-center gap-2 bg-warning/10 px-5 py-2"
    >
      <Icon as={CloudOff} tone="warning" size={15} />
      <Text variant="caption" tone="warning" className="shrink">
        {detail ? `You're offline. ${detail}` : "You're offline."}
      </Text>
    </View>
  );
}
