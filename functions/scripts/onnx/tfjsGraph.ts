import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const base64StringSchema = z.string().transform((text) => Buffer.from(text, 'base64').toString());
const stringListSchema = z.object({ list: z.object({ s: z.array(base64StringSchema) }) });
const integerListSchema = z.object({ list: z.object({ i: z.array(z.coerce.number()) }) });

const nodeSchema = z.object({
  name: z.string(),
  op: z.string(),
  input: z.array(z.string()).default([]),
  attr: z
    .object({
      padding: z.object({ s: base64StringSchema }).optional(),
      strides: integerListSchema.optional(),
      ksize: integerListSchema.optional(),
      fused_ops: stringListSchema.optional(),
    })
    .default({}),
});
export type TfjsNode = z.infer<typeof nodeSchema>;

const weightEntrySchema = z.object({
  name: z.string(),
  shape: z.array(z.number()),
  dtype: z.enum(['float32', 'int32']),
  quantization: z.object({ dtype: z.literal('float16') }).optional(),
});

const modelSchema = z.object({
  modelTopology: z.object({ node: z.array(nodeSchema) }),
  weightsManifest: z.tuple([
    z.object({ paths: z.tuple([z.string()]), weights: z.array(weightEntrySchema) }),
  ]),
});

const BYTES_PER_ELEMENT = { float16: 2, float32: 4, int32: 4 };

export interface TfjsWeight {
  shape: number[];
  dataType: keyof typeof BYTES_PER_ELEMENT;
  bytes: Buffer;
}

export interface TfjsGraph {
  nodes: Map<string, TfjsNode>;
  weights: Map<string, TfjsWeight>;
}

/** Reads a TFJS graph model that has a single weight shard. */
export async function readTfjsGraph(jsonPath: string): Promise<TfjsGraph> {
  const model = modelSchema.parse(JSON.parse(await readFile(jsonPath, 'utf8')));
  const [manifest] = model.weightsManifest;
  const shard = await readFile(path.join(path.dirname(jsonPath), manifest.paths[0]));

  const weights = new Map<string, TfjsWeight>();
  let offset = 0;
  for (const { name, shape, dtype, quantization } of manifest.weights) {
    const dataType = quantization?.dtype ?? dtype;
    const byteCount = shape.reduce((product, size) => product * size, BYTES_PER_ELEMENT[dataType]);
    weights.set(name, { shape, dataType, bytes: shard.subarray(offset, offset + byteCount) });
    offset += byteCount;
  }
  return { nodes: new Map(model.modelTopology.node.map((node) => [node.name, node])), weights };
}
