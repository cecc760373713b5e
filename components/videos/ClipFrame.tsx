import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

interface ClipFrameProps {
  /** null until the clip has been transcoded. */
  thumbKey: string | null;
  className?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function ClipFrame({ thumbKey, className, children }: ClipFrameProps): ReactElement {
  return (
    <View
      className={cn('items-center justify-center overflow-hidden rounded-xl bg-raised', className)}
    >
      {thumbKey ? (
        <MediaImage mediaKey={thumbKey} className="absolute inset-0" />
      ) : (
        <Icon as={PersonStanding} tone="muted" size={40} strokeWidth={1.25} />
      )}
      {children}
    </View>
  );
}

interface ClipStatusProps {
  label: string;
  /** 0–1. Omit when the amount is unknown. */
  progress?: number;
}

/** Dims a ClipFrame and says what is happening to its clip. */
export function ClipStatus({ label, progress }: ClipStatusProps): ReactElement {
  return (
    <View className="absolute inset-0 justify-end gap-2 bg-scrim/65 p-3">
      <Text variant="caption" tone="on-scrim" isNumeric className="font-semibold">
        {label}
      </Text>
      {progress !== undefined && <ProgressBar fraction={progress} label={label} />}
    </View>
  );
}
