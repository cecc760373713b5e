import { expect } from '@playwright/test';
import sharp from 'sharp';
import { pressButton } from './controls';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <rect width="900" height="1200" fill="#5a6b82"/>
  <rect y="800" width="900" height="400" fill="#b9854d"/>
  <circle cx="500" cy="380" r="56" fill="#e0a97c"/>
  <path d="M690 510 L460 480 L330 690 L520 740 L440 930" fill="none" stroke="#2563d6"
    stroke-width="70" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
}

/** Picks a photo, which opens the sheet that confirms sending it. */
export async function pickPhoto(page) {
  const buffer = await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('dialog', { name: 'Send this photo?' })).toBeVisible();
}

export async function sendPhoto(page) {
  await pickPhoto(page);
  await page.getByRole('button', { name: 'Send photo' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
