import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { POINTER_STYLES } from './playerStyles';

/** Fills the space around a video that does not cover its stage. */
export function StageBackdrop({ thumbKey }: { thumbKey: string | null }): ReactElement {
  return (
    <View aria-hidden style={POINTER_STYLES.ignore} className="absolute inset-0 bg-muted">
      {thumbKey !== null && (
        <MediaImage mediaKey={thumbKey} blurRadius={24} className="absolute -inset-8" />
      )}
      <View className={thumbKey === null ? 'flex-1 bg-scrim/90' : 'flex-1 bg-scrim/70'} />
    </View>
  );
}
