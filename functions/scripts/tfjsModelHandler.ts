import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import { io, setBackend } from '@tensorflow/tfjs-core';

/** Selects TFJS's wasm backend and returns a handler that loads a graph model from disk. */
export async function createTfjsModelHandler(jsonPath: string): Promise<io.IOHandler> {
  if (!(await setBackend('wasm'))) throw new Error("TFJS's wasm backend failed to initialize");
  const modelJson: io.ModelJSON = JSON.parse(await readFile(jsonPath, 'utf8'));
  const artifacts = await io.getModelArtifactsForJSON(modelJson, async (manifest) => {
    const shardNames = manifest.flatMap(({ paths }) => paths);
    const shards = await Promise.all(
      shardNames.map((name) => readFile(path.join(path.dirname(jsonPath), name))),
    );
    return [io.getWeightSpecs(manifest), shards.map((shard) => new Uint8Array(shard).buffer)];
  });
  return io.fromMemory(artifacts);
}
