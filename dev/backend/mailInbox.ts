import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { Email } from '../../functions/src/mail/mailer';

interface MailInboxOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Called once per recipient, before the sender gets its acknowledgement. */
  onEmail: (email: Email) => void | Promise<void>;
}

export interface MailInbox {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Starts an SMTP server that accepts every email and relays none. */
export async function startMailInbox({
  host,
  port,
  onEmail,
}: MailInboxOptions): Promise<MailInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      async function receiveEmail(): Promise<void> {
        const { subject = '', text = '' } = await simpleParser(stream);
        for (const { address } of session.envelope.rcptTo) {
          await onEmail({ to: address, subject, text });
        }
      }
      receiveEmail().then(() => acknowledge(), acknowledge);
    },
  });
  server.on('error', (error) => console.error('SMTP inbox error:', error));
  const listener = server.listen(port, host);
  await once(listener, 'listening');
  const address = z.object({ port: z.number() }).parse(listener.address());

  return {
    smtpUrl: `smtp://${host}:${address.port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
