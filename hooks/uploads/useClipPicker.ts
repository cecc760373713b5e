import { AppError, getErrorMessage } from '@clubform/domain/errors';
import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { findInterruptedVideo, pickMedia, type MediaSource } from '@/services/media/pickMedia';
import { describeExceededLimit, type PickedClip } from '@/services/uploads/pickedClip';
import { useServices } from '../useServices';

export type ClipSelection =
  | { status: 'empty' }
  | { status: 'picked'; clip: PickedClip }
  | { status: 'rejected'; message: string }
  | { status: 'denied'; source: MediaSource };

export interface ClipPicker {
  selection: ClipSelection;
  /** The source that is open, or still copying its clip. */
  pendingSource: MediaSource | null;
  pickClip(source: MediaSource): void;
  clearSelection(): void;
}

/** Picks or records a clip, and checks its limits before anything is sent. */
export function useClipPicker(): ClipPicker {
  const { fileSystem, pickerDurationUnitSec } = useServices();
  const [selection, setSelection] = useState<ClipSelection>({ status: 'empty' });

  async function selectClip(source: MediaSource): Promise<ClipSelection> {
    const result = await pickMedia('video', source);
    if (result.status === 'cancelled') return { status: 'empty' };
    if (result.status === 'denied') return { status: 'denied', source };
    return checkAsset(result.asset);
  }

  async function checkAsset({ uri, duration }: ImagePickerAsset): Promise<ClipSelection> {
    // The picker's fileSize can be absent. So can its duration, which the backend then checks.
    const sizeBytes = await fileSystem.getSizeBytes(uri);
    if (sizeBytes === 0) throw new AppError('video_unreadable', `file ${uri} is empty`);
    const durationSec =
      duration && Number.isFinite(duration) ? duration * pickerDurationUnitSec : null;

    const clip = { uri, sizeBytes, durationSec };
    const message = describeExceededLimit(clip);
    return message ? { status: 'rejected', message } : { status: 'picked', clip };
  }

  const picking = useMutation({
    mutationFn: selectClip,
    onSuccess: (nextSelection) => setSelection(nextSelection),
    onError: (error) => setSelection({ status: 'rejected', message: getErrorMessage(error) }),
  });

  const { mutate: recoverClip } = useMutation({
    async mutationFn() {
      const asset = await findInterruptedVideo();
      if (asset) setSelection(await checkAsset(asset));
    },
    onError: (error) => setSelection({ status: 'rejected', message: getErrorMessage(error) }),
  });
  useEffect(() => recoverClip(), [recoverClip]);

  return {
    selection,
    pendingSource: picking.isPending ? picking.variables : null,
    pickClip: picking.mutate,
    clearSelection: () => setSelection({ status: 'empty' }),
  };
}
