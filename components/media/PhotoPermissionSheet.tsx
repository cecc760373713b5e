import type { ReactElement } from 'react';
import type { ImagePicker } from '@/hooks/media/useImagePicker';
import { PermissionSheet } from './PermissionSheet';

export function PhotoPermissionSheet(props: ImagePicker['permissionSheet']): ReactElement {
  return (
    <PermissionSheet
      title="Allow access to your photos"
      explanation="Clubform needs access so that you can choose a photo. It only uses the one that you pick."
      {...props}
    />
  );
}
