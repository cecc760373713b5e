import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { LocalFileSystem } from '../media/localFileSystem';
import type { PutBytes } from '../media/putBytes';
import type { PushDevice } from '../notifications/pushDevice';

export interface DatePickerProps {
  label: string;
  /** YYYY-MM-DD, like maxDate and the argument of onChange. */
  value: string;
  maxDate: string;
  onChange(value: string): void;
}

export interface ImageCache {
  /** The local URI of the image cached under mediaKey, or null. */
  findUri(mediaKey: string): Promise<string | null>;
  clear(): Promise<void>;
}

/** The parts that differ between a phone and a browser. An entry point supplies them. */
export interface PlatformAdapters {
  authPersistence: Persistence;
  fileSystem: LocalFileSystem;
  putBytes: PutBytes;
  imageCache: ImageCache;
  pushDevice: PushDevice;
  /** Seconds per unit of the duration that expo-image-picker reports. */
  pickerDurationUnitSec: number;
  DatePicker: ComponentType<DatePickerProps>;
  /** Reports the current state and each change; returns the unsubscribe function. */
  subscribeToNetwork(onChange: (isOnline: boolean) => void): () => void;
}
