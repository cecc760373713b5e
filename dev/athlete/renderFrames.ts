import sharp from 'sharp';
import { SKIN_TONES, type ClipSpec } from './clipOptions';
import { drawGym } from './drawGym';
import { drawPerson } from './drawPerson';
import {
  computeSceneLayout,
  getFrameCount,
  poseAthlete,
  poseSecondPerson,
  type SceneLayout,
} from './scene';

const SECOND_PERSON_APPEARANCE = {
  id: 'teammate',
  jerseyColor: '#E0A21B',
  skinColor: SKIN_TONES.tan,
  hasPonytail: false,
  hasBall: false,
};

function drawPeople(spec: ClipSpec, layout: SceneLayout, frameIndex: number): string {
  if (spec.isEmptyGym) return '';
  const appearance = {
    id: 'athlete',
    jerseyColor: spec.jerseyColor,
    skinColor: SKIN_TONES[spec.skinTone],
    hasPonytail: spec.hasPonytail,
    hasBall: spec.movement === 'jump-shot',
  };
  const athlete = drawPerson(poseAthlete(spec, frameIndex), appearance, layout.athlete);
  if (spec.secondPerson === 'none') return athlete;
  return (
    drawPerson(poseSecondPerson(spec, frameIndex), SECOND_PERSON_APPEARANCE, layout.secondPerson) +
    athlete
  );
}

function createSvg({ width, height }: SceneLayout, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

/** Yields one JPEG per frame. The gym and each distinct pose are rasterized once. */
export async function* renderFrames(spec: ClipSpec): AsyncGenerator<Buffer> {
  const layout = computeSceneLayout(spec);
  const gym = await sharp(createSvg(layout, drawGym(layout)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const framesByMarkup = new Map<string, Buffer>();

  for (let frameIndex = 0; frameIndex < getFrameCount(spec); frameIndex++) {
    const markup = drawPeople(spec, layout, frameIndex);
    const frame =
      framesByMarkup.get(markup) ??
      (await sharp(gym.data, { raw: gym.info })
        .composite([{ input: createSvg(layout, markup) }])
        .jpeg({ quality: 92, optimiseCoding: false })
        .toBuffer());
    framesByMarkup.set(markup, frame);
    yield frame;
  }
}
