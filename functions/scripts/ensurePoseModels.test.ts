import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createClipFixture } from '../../tests/support/clipFiles';
import { DETECTOR_FILE_NAME, LANDMARKER_FILE_NAME } from '../src/analysis/pose/modelFiles';
import { ensurePoseModels } from './ensurePoseModels';

const { createPath } = createClipFixture();

describe('ensurePoseModels', () => {
  it('leaves exactly the two models after concurrent calls', async () => {
    const directory = createPath();

    await Promise.all([ensurePoseModels(directory), ensurePoseModels(directory)]);

    expect((await readdir(directory)).sort()).toEqual([LANDMARKER_FILE_NAME, DETECTOR_FILE_NAME]);
  });

  it('replaces a stale model', async () => {
    const directory = await ensurePoseModels(createPath());
    const modelPath = path.join(directory, LANDMARKER_FILE_NAME);
    const expected = await readFile(modelPath);
    await writeFile(modelPath, 'stale');

    await ensurePoseModels(directory);

    expect((await readFile(modelPath)).equals(expected)).toBe(true);
  });

  it('does not rewrite a current model', async () => {
    const directory = await ensurePoseModels(createPath());
    const modelPath = path.join(directory, LANDMARKER_FILE_NAME);
    const { ino } = await stat(modelPath);

    await ensurePoseModels(directory);

    expect((await stat(modelPath)).ino).toBe(ino);
  });
});
