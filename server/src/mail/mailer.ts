import { SECOND_MS } from '@sonaluna/domain';
import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { send: (mail: Mail) => Promise<unknown> };

// Someone is watching a spinner; nodemailer's own limits run to minutes.
const PATIENCE_MS = 10 * SECOND_MS;

export const createMailer = ({ smtpUrl, mailFrom }: Settings): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return { send: (mail) => transport.sendMail({ ...mail, from: mailFrom }) };
};
