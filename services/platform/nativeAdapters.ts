import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';
import { getReactNativePersistence } from 'firebase/auth';
import { nativeFileSystem } from '../media/nativeFileSystem';
import { nativePutBytes } from '../media/nativePutBytes';
import { nativePushDevice } from '../notifications/nativePushDevice';
import type { ImageCache, PlatformAdapters } from './platformAdapters';

const imageCache: ImageCache = {
  async findUri(mediaKey): Promise<string | null> {
    const filePath = await Image.getCachePathAsync(mediaKey);
    return filePath && `file://${filePath}`;
  },
  async clear(): Promise<void> {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function subscribeToNetwork(onChange: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise poll a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}

export function createNativeAdapters(DatePicker: PlatformAdapters['DatePicker']): PlatformAdapters {
  return {
    authPersistence: getReactNativePersistence(AsyncStorage),
    fileSystem: nativeFileSystem,
    putBytes: nativePutBytes,
    imageCache,
    pushDevice: nativePushDevice,
    pickerDurationUnitSec: 0.001,
    DatePicker,
    subscribeToNetwork,
  };
}
