import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const clipLabelsSchema = z.object({
  file: z.string(),
  movement_label: z.string(),
  person_count: z.number(),
  repetition_count: z.number().nullable(),
  key_event: z.string().nullable(),
  events_sec: z.record(z.string(), z.array(z.number())),
  event_tolerance_sec: z.number().nullable(),
});
export type ClipLabels = z.infer<typeof clipLabelsSchema>;

export async function readManifest(clipDirectory: string): Promise<ClipLabels[]> {
  const json = await readFile(path.join(clipDirectory, 'manifest.json'), 'utf8');
  return z.array(clipLabelsSchema).parse(JSON.parse(json));
}

/** The largest knee angle of either leg in an OpenSim motion file, in degrees. */
export async function readPeakKneeFlexion(motionPath: string): Promise<number> {
  const [, table = ''] = (await readFile(motionPath, 'utf8')).split('endheader');
  const [header = [], ...rows] = table
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/));
  const columns = ['knee_angle_l', 'knee_angle_r'].map((name) => header.indexOf(name));
  if (columns.includes(-1)) throw new Error(`${motionPath} has no knee_angle_l and knee_angle_r`);
  return Math.max(...rows.flatMap((row) => columns.map((column) => Number(row[column]))));
}
