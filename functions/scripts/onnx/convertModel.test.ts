import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { tensor4d, transpose, type Tensor } from '@tensorflow/tfjs-core';
import { describe, expect, it } from 'vitest';
import { loadModels } from '../../src/analysis/pose/loadModels';
import { ensurePoseModels } from '../ensurePoseModels';
import { createTfjsModelHandler } from '../tfjsModelHandler';
import { convertModel } from './convertModel';
import { DETECTOR, LANDMARKER } from './modelDefinitions';

const SIZE = 256;
const IMAGE = Float32Array.from({ length: 3 * SIZE * SIZE }, (_, i) => (1 + Math.sin(i / 37)) / 2);

function getMaxDifference(actual: Float32Array, expected: ArrayLike<number>): number {
  return actual.reduce((max, value, index) => Math.max(max, Math.abs(value - expected[index])), 0);
}

describe('convertModel', () => {
  it.each([
    ['landmarker', LANDMARKER],
    ['detector', DETECTOR],
  ] as const)('gives the %s the same outputs as TFJS', async (modelName, definition) => {
    const tfjsModel = await loadGraphModel(await createTfjsModelHandler(definition.tfjsPath));
    const tfjsImage = transpose(tensor4d(IMAGE, [1, 3, SIZE, SIZE]), [0, 2, 3, 1]);
    const tfjsOutputs = tfjsModel.execute(
      { [definition.inputNode]: tfjsImage },
      Object.values(definition.outputNodes),
    ) as Tensor[];

    const models = await loadModels(await ensurePoseModels());
    const getOutput = await models[modelName](IMAGE, SIZE, SIZE);

    Object.keys(definition.outputNodes).forEach((outputName, index) => {
      const expected = transpose(tfjsOutputs[index], [0, 3, 1, 2]).dataSync();
      expect(getOutput(outputName)).toHaveLength(expected.length);
      expect(getMaxDifference(getOutput(outputName), expected), outputName).toBeLessThan(0.005);
    });
  });

  it('names an operator that it does not support', async () => {
    const definition = { ...LANDMARKER, outputNodes: { landmarks: 'Identity_2' } };

    await expect(convertModel(definition)).rejects.toThrow('Operator Identity');
  });
});
