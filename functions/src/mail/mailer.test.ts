import { expect, it, onTestFinished } from 'vitest';
import { startMailInbox } from '../../../dev/backend/mailInbox';
import { createSmtpMailer } from './mailer';

const host = '127.0.0.1';
const email = { to: 'maya@school.example', subject: '練習 🔥', text: 'Your code is 012345.\n' };

async function startInbox(onEmail) {
  const inbox = await startMailInbox({ host, port: 0, onEmail });
  onTestFinished(inbox.close);
  return { inbox, mailer: createSmtpMailer(inbox.smtpUrl, 'no-reply@clubform.example') };
}

it('delivers the recipient, subject and text over SMTP', async () => {
  const emails = [];
  const { mailer } = await startInbox((received) => void emails.push(received));

  await mailer.send(email);

  expect(emails).toEqual([email]);
});

it('rejects when the SMTP server refuses the email', async () => {
  const { mailer } = await startInbox(() => Promise.reject(new Error('mailbox is full')));

  await expect(mailer.send(email)).rejects.toThrow('mailbox is full');
});

it('rejects when the SMTP server is down', async () => {
  const { inbox, mailer } = await startInbox(() => {});
  await inbox.close();

  await expect(mailer.send(email)).rejects.toThrow('ECONNREFUSED');
});
