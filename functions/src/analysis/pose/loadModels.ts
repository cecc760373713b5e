import path from 'node:path';
import { memoize } from 'es-toolkit';
import { DETECTOR_FILE_NAME, LANDMARKER_FILE_NAME } from './modelFiles';

/** Takes a planar RGB image and returns a getter for the model's planar outputs. */
export type Model = (
  image: Float32Array,
  width: number,
  height: number,
) => Promise<(outputName: string) => Float32Array>;

export interface PoseModels {
  detector: Model;
  landmarker: Model;
}

async function createModel(filePath: string): Promise<Model> {
  // onnxruntime reads this as it loads, and sends telemetry unless it is set.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  // One thread, because ffmpeg runs beside inference on the other core.
  const session = await InferenceSession.create(filePath, { intraOpNumThreads: 1 });

  return async (image, width, height) => {
    const outputs = await session.run({ image: new Tensor(image, [1, 3, height, width]) });
    return (outputName) => {
      const data = outputs[outputName]?.data;
      if (data instanceof Float32Array) return data;
      throw new Error(`${filePath} has no float32 output named ${outputName}`);
    };
  };
}

/** A model loads once per process. A failed load is not cached. */
const loadModel = memoize((filePath: string): Promise<Model> =>
  createModel(filePath).catch((error: unknown) => {
    loadModel.cache.delete(filePath);
    throw error;
  }),
);

export async function loadModels(modelDirectory: string): Promise<PoseModels> {
  return {
    detector: await loadModel(path.join(modelDirectory, DETECTOR_FILE_NAME)),
    landmarker: await loadModel(path.join(modelDirectory, LANDMARKER_FILE_NAME)),
  };
}
