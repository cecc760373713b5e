import { detectPeople } from './detectPeople';
import { estimatePose, estimatePoseFromSeed } from './estimatePose';
import { loadModels } from './loadModels';
import type { PoseInference } from './scanClip';

export async function loadInference(modelDirectory: string): Promise<PoseInference> {
  const { detector, landmarker } = await loadModels(modelDirectory);
  return {
    detectPeople: (frame, inputSidePixels) => detectPeople(detector, frame, inputSidePixels),
    estimateInCrop: (frame, crop) => estimatePose(landmarker, frame, crop),
    estimateFromSeed: (frame, seed) => estimatePoseFromSeed(landmarker, frame, seed),
  };
}
