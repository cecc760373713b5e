import type { LucideIcon } from 'lucide-react-native';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

const BACKDROP_BLUR_RADIUS = 24;

/** "contain" shows the whole picture, over a blurred copy that fills the frame. */
export type ClipFit = 'cover' | 'contain';

function ClipPicture({
  thumbKey,
  contentFit,
}: {
  thumbKey: string;
  contentFit: ClipFit;
}): ReactElement {
  if (contentFit === 'cover')
    return <MediaImage mediaKey={thumbKey} className="absolute inset-0" />;
  return (
    <>
      <MediaImage
        mediaKey={thumbKey}
        blurRadius={BACKDROP_BLUR_RADIUS}
        className="absolute inset-0"
      />
      <MediaImage
        mediaKey={thumbKey}
        contentFit="contain"
        className="absolute inset-0 bg-scrim/30"
      />
    </>
  );
}

/** What is happening to a clip that has no score yet. */
export interface ClipStatus {
  label: string;
  /** 0–1. Omit when the amount is unknown. */
  progress?: number;
}

function StatusOverlay({
  label,
  progress,
  isOnPicture,
}: ClipStatus & { isOnPicture: boolean }): ReactElement {
  return (
    <View className={cn('absolute inset-0 justify-end gap-2 p-3', isOnPicture && 'bg-scrim/65')}>
      <Text
        variant="caption"
        tone={isOnPicture ? 'on-scrim' : 'foreground'}
        isNumeric
        className="font-semibold"
      >
        {label}
      </Text>
      {progress !== undefined && <ProgressBar fraction={progress} label={label} />}
    </View>
  );
}

interface ClipFrameProps {
  /** null until the clip has been transcoded. */
  thumbKey: string | null;
  /** Shown while there is no picture. */
  placeholderIcon?: LucideIcon;
  status?: ClipStatus;
  contentFit?: ClipFit;
  className?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function ClipFrame({
  thumbKey,
  placeholderIcon = PersonStanding,
  status,
  contentFit = 'cover',
  className,
  children,
}: ClipFrameProps): ReactElement {
  return (
    <View
      className={cn('items-center justify-center overflow-hidden rounded-xl bg-raised', className)}
    >
      {thumbKey ? (
        <ClipPicture thumbKey={thumbKey} contentFit={contentFit} />
      ) : (
        <View
          className={cn(
            'h-12 w-12 items-center justify-center rounded-full bg-accent/15',
            status && 'mb-12',
          )}
        >
          <Icon as={placeholderIcon} tone="accent-text" size={24} strokeWidth={1.75} />
        </View>
      )}
      {status && <StatusOverlay {...status} isOnPicture={thumbKey !== null} />}
      {children}
    </View>
  );
}
