import { buffer } from 'node:stream/consumers';

import { CODE_DIGITS } from '@sonaluna/domain';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listen, LOOPBACK } from './listen';

export type Mail = { to: string; subject: string; text: string };

export type Inbox = {
  /** For `SMTP_URL`. */
  url: string;
  /** Newest first; everyone's mail without `to`. */
  list: (to?: string) => Mail[];
  stop: () => Promise<void>;
};

export const codeIn = (mail: Mail | undefined): string | undefined =>
  mail?.text.match(new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`))?.[0];

/** An SMTP server that keeps what it receives in memory and delivers nothing. */
export const startInbox = async (onMail?: (mail: Mail) => void): Promise<Inbox> => {
  const received: Mail[] = [];

  const keep = async (message: NodeJS.ReadableStream, recipients: { address: string }[]) => {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    for (const { address } of recipients) {
      const mail = { to: address, subject, text };
      received.push(mail);
      onMail?.(mail);
    }
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (message, { envelope }, done) => {
      keep(message, envelope.rcptTo).then(() => done(), done);
    },
  });
  // A sender that hangs up in mid-message must not end the process.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
    list: (to) =>
      received.filter((mail) => !to || mail.to.toLowerCase() === to.trim().toLowerCase()).reverse(),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
