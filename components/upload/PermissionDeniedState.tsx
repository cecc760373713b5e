import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { OpenSettingsButton } from '@/components/media/OpenSettingsButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MediaSource } from '@/services/media/pickMedia';

const EXPLANATIONS = {
  gallery: {
    icon: ImageOff,
    title: 'Allow access to your gallery',
    description:
      'Clubform needs access so that you can choose a clip. It only uploads the one that you pick.',
  },
  camera: {
    icon: CameraOff,
    title: 'Allow access to your camera',
    description: 'Clubform needs the camera to record your practice. Only your team sees the clip.',
  },
};

interface PermissionDeniedStateProps {
  source: MediaSource;
  onRetry(): void;
}

export function PermissionDeniedState({
  source,
  onRetry,
}: PermissionDeniedStateProps): ReactElement {
  return (
    <EmptyState {...EXPLANATIONS[source]}>
      <OpenSettingsButton size="pill" />
      <Button label="Try again" variant="secondary" size="pill" onPress={onRetry} />
    </EmptyState>
  );
}
