import { expect } from '@playwright/test';

export async function sendQuestion(page, question) {
  await page.getByRole('textbox', { name: 'Ask about this clip' }).fill(question);
  await page.getByRole('button', { name: 'Send question' }).click();
}

/** Sends question and returns its answer's locator. The list is inverted, so the newest is first. */
export async function askQuestion(page, question) {
  const answers = page.getByTestId('coach-answer');
  await expect(page.getByRole('textbox', { name: 'Ask about this clip' })).toBeVisible();
  const answerCount = await answers.count();
  await sendQuestion(page, question);
  await expect(answers).toHaveCount(answerCount + 1);
  return answers.first();
}
