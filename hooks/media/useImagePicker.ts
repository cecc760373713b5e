import { useState } from 'react';
import { pickMedia } from '@/services/media/pickMedia';
import { showErrorToast } from '@/stores/toastStore';

export interface PickedImage {
  /** In a cache that the system may purge: use fileSystem.persistFile unless it is sent at once. */
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Never rejects. Resolves null when the user cancels, denies permission, or sees an error toast. */
  pickImage(): Promise<PickedImage | null>;
  /** The props of a PhotoPermissionSheet, which opens when permission is denied. */
  permissionSheet: { isOpen: boolean; onClose(): void };
}

/** Picks one photo from the gallery. */
export function useImagePicker(): ImagePicker {
  const [isDenied, setIsDenied] = useState(false);

  async function pickImage(): Promise<PickedImage | null> {
    try {
      const result = await pickMedia('image', 'gallery');
      setIsDenied(result.status === 'denied');
      if (result.status !== 'picked') return null;
      const { uri, width, height } = result.asset;
      return { uri, width, height };
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  return { pickImage, permissionSheet: { isOpen: isDenied, onClose: () => setIsDenied(false) } };
}
