import { readFile } from 'node:fs/promises';
import { UPLOAD_PART_SIZE_BYTES } from '@clubform/domain/limits';

/** From the Videos tab, opens the Upload screen and picks filePath from the gallery. */
export async function pickClip(page, filePath) {
  await page.getByRole('button', { name: 'Upload a clip' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles(filePath);
}

/** From the Videos tab, starts the upload of filePath. The page ends on the Videos tab again. */
export async function uploadClip(page, filePath, movementLabel = 'Squat') {
  await pickClip(page, filePath);
  await page.getByRole('textbox', { name: 'Movement' }).fill(movementLabel);
  await page.getByRole('button', { name: 'Upload and analyze' }).click();
  await page.waitForURL('**/videos');
}

/** A playable copy of clipPath that takes two upload parts: players skip the added "free" box. */
export async function createTwoPartClip(clipPath) {
  const padding = Buffer.alloc(UPLOAD_PART_SIZE_BYTES);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const buffer = Buffer.concat([await readFile(clipPath), padding]);
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
}

/** Leaves each request for the second part unanswered until the returned function is called. */
export async function holdSecondPart(page) {
  let isHeld = true;
  await page.route(/uploadPart.*&part=1$/, (route) => (isHeld ? undefined : route.continue()));
  return () => (isHeld = false);
}
