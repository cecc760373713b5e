import type { ReactElement } from 'react';
import { PermissionSheet } from '@/components/media/PermissionSheet';
import type { ClipPicker } from '@/hooks/uploads/useClipPicker';

const TEXTS = {
  gallery: {
    title: 'Allow access to your gallery',
    explanation:
      'Clubform needs access so that you can choose a clip. It only uploads the one that you pick.',
  },
  camera: {
    title: 'Allow access to your camera',
    explanation: 'Clubform needs the camera to record your practice. Only your team sees the clip.',
  },
};

export function ClipPermissionSheet({ picker }: { picker: ClipPicker }): ReactElement | null {
  const { failure, pickClip, clearFailure } = picker;
  if (failure?.status !== 'denied') return null;
  return (
    <PermissionSheet
      isOpen
      {...TEXTS[failure.source]}
      onRetry={() => pickClip(failure.source)}
      onClose={clearFailure}
    />
  );
}
