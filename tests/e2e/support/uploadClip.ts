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
