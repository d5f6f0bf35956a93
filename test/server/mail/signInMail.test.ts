import { LOCALES } from '@sonaluna/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { codeIn, startInbox } from '../../../dev/inbox';
import { createMailer } from '../../../server/src/mail/mailer';
import { signInMail } from '../../../server/src/mail/signInMail';
import { readSettings } from '../../../server/src/settings';
import { TEST_ENV } from '../../support/settings';

const inbox = await startInbox();
const mailer = createMailer(readSettings({ ...TEST_ENV, SMTP_URL: inbox.url }));
afterAll(inbox.stop);

const LIFETIMES = {
  en: /for 10 minutes/,
  ru: /действует 10 минут\./,
  zh: /10\s?分钟内/,
  es: /caduca en 10 minutos/,
  'pt-BR': /expira em 10 minutos/,
};

describe('the sign-in mail', () => {
  it.each(LOCALES)('arrives over SMTP in %s with its code and lifetime', async (locale) => {
    const mail = signInMail("o'neil+dreams@example.com", '004217', locale);
    await mailer.send(mail);

    const [received] = inbox.list(mail.to);
    expect(received.subject).toBe(mail.subject);
    expect(codeIn(received)).toBe('004217');
    expect(received.text).toMatch(LIFETIMES[locale]);
  });
});
