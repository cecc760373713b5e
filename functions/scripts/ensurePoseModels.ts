import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertModel } from './onnx/convertModel';
import { MODEL_DEFINITIONS } from './onnx/modelDefinitions';

const MODEL_DIRECTORY = path.resolve(__dirname, '../models');

/** The rename is atomic, so a concurrent reader or writer never sees a partial file. */
async function writeFileIfChanged(filePath: string, bytes: Uint8Array): Promise<void> {
  if (existsSync(filePath) && (await readFile(filePath)).equals(bytes)) return;
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}

/**
 * Writes the ONNX models that are missing or stale, and returns their directory. Conversion only
 * copies the weights, so converting and comparing is the staleness check.
 */
export async function ensurePoseModels(directory: string = MODEL_DIRECTORY): Promise<string> {
  await mkdir(directory, { recursive: true });
  for (const definition of MODEL_DEFINITIONS) {
    const bytes = await convertModel(definition);
    await writeFileIfChanged(path.join(directory, definition.fileName), bytes);
  }
  return directory;
}
