import { AppError } from '@clubform/domain/errors';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import { MAX_VIDEO_DURATION_SEC } from '@clubform/domain/limits';
import * as ImagePicker from 'expo-image-picker';

export type MediaSource = 'gallery' | 'camera';

export type PickResult =
  | { status: 'picked'; asset: ImagePicker.ImagePickerAsset }
  | { status: 'cancelled' }
  | { status: 'denied' };

const PICKER_OPTIONS = {
  video: {
    mediaTypes: ['videos'],
    // Limits only the camera.
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
    // Without it, a clip that is stored in iCloud fails to load.
    shouldDownloadFromNetwork: true,
  },
  image: {
    mediaTypes: ['images'],
    // These two make the picker return JPEG for a HEIC photo, which the backend cannot decode.
    quality: 0.9,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  },
} satisfies Record<string, ImagePicker.ImagePickerOptions>;

export type MediaType = keyof typeof PICKER_OPTIONS;

function requestPermission(source: MediaSource): Promise<ImagePicker.PermissionResponse> {
  return source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync();
}

/** Android 9 and earlier ask for storage permission too, while the camera launches. */
function isPermissionError(error: unknown): boolean {
  return hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS');
}

/** Asks for permission when needed, and opens the system's picker or camera. */
export async function pickMedia(mediaType: MediaType, source: MediaSource): Promise<PickResult> {
  if (!(await requestPermission(source)).granted) return { status: 'denied' };
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const asset = (await launchPicker(PICKER_OPTIONS[mediaType])).assets?.[0];
    return asset ? { status: 'picked', asset } : { status: 'cancelled' };
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    const code = mediaType === 'image' ? 'image_invalid' : 'video_unreadable';
    throw new AppError(code, `the ${source} returned no ${mediaType}`, { cause: error });
  }
}

/** Android may destroy the app's activity while the camera is open, and then keeps the result. */
export async function findInterruptedVideo(): Promise<ImagePicker.ImagePickerAsset | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.find((asset) => asset.type === 'video');
}
