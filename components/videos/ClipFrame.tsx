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

interface ClipFrameProps {
  /** null until the clip has been transcoded. */
  thumbKey: string | null;
  contentFit?: ClipFit;
  className?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function ClipFrame({
  thumbKey,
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
