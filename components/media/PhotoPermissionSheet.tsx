import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ImagePicker } from '@/hooks/media/useImagePicker';
import { OpenSettingsButton } from './OpenSettingsButton';

export function PhotoPermissionSheet(props: ImagePicker['permissionSheet']): ReactElement {
  return (
    <Sheet title="Allow access to your photos" {...props}>
      <Text tone="muted">
        Clubform needs access so that you can choose a photo. It only uses the one that you pick.
      </Text>
      <OpenSettingsButton />
    </Sheet>
  );
}
