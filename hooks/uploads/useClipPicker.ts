import { AppError, getErrorMessage } from '@clubform/domain/errors';
import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { findInterruptedVideo, pickMedia, type MediaSource } from '@/services/media/pickMedia';
import { describeExceededLimit, type PickedClip } from '@/services/uploads/pickedClip';
import { useServices } from '../useServices';

type PickFailure =
  { status: 'rejected'; message: string } | { status: 'denied'; source: MediaSource };

export interface ClipPicker {
  /** Changes only when a pick succeeds, because a recorded clip has no other copy. */
  clip: PickedClip | null;
  /** Why the last pick gave no clip. */
  failure: PickFailure | null;
  /** The source that is open, or still copying its clip. */
  pendingSource: MediaSource | null;
  pickClip(source: MediaSource): void;
  clearFailure(): void;
}

/** Picks or records a clip, and checks its limits before anything is sent. */
export function useClipPicker(): ClipPicker {
  const { fileSystem, pickerDurationUnitSec } = useServices();
  const [clip, setClip] = useState<PickedClip | null>(null);
  const [failure, setFailure] = useState<PickFailure | null>(null);

  async function selectAsset({ uri, duration }: ImagePickerAsset): Promise<void> {
    // The picker's fileSize can be absent. So can its duration, which the backend then checks.
    const sizeBytes = await fileSystem.getSizeBytes(uri);
    if (sizeBytes === 0) throw new AppError('video_unreadable', `file ${uri} is empty`);
    const durationSec =
      duration && Number.isFinite(duration) ? duration * pickerDurationUnitSec : null;

    const pickedClip = { uri, sizeBytes, durationSec };
    const message = describeExceededLimit(pickedClip);
    if (message) setFailure({ status: 'rejected', message });
    else setClip(pickedClip);
  }

  function showError(error: Error): void {
    setFailure({ status: 'rejected', message: getErrorMessage(error) });
  }

  const picking = useMutation({
    async mutationFn(source: MediaSource) {
      setFailure(null);
      const result = await pickMedia('video', source);
      if (result.status === 'denied') setFailure({ status: 'denied', source });
      if (result.status === 'picked') await selectAsset(result.asset);
    },
    onError: showError,
  });

  const { mutate: recoverClip } = useMutation({
    async mutationFn() {
      const asset = await findInterruptedVideo();
      if (asset) await selectAsset(asset);
    },
    onError: showError,
  });
  useEffect(() => recoverClip(), [recoverClip]);

  return {
    clip,
    failure,
    pendingSource: picking.isPending ? picking.variables : null,
    pickClip: picking.mutate,
    clearFailure: () => setFailure(null),
  };
}
