import { CODE_LIFETIME_MS, MINUTE_MS, type Locale } from '@sonaluna/domain';

import type { Mail } from './mailer';

type Wording = { subject: string; lead: string; use: (lifetime: string) => string; ignore: string };

const WORDING: Record<Locale, Wording> = {
  en: {
    subject: 'Your Sonaluna sign-in code',
    lead: 'Your code for Sonaluna is:',
    use: (lifetime) => `Enter it in the app. It works once, for ${lifetime}. Keep it to yourself.`,
    ignore: 'If you did not ask for a code, you can ignore this email.',
  },
  ru: {
    subject: 'Ваш код для входа в Sonaluna',
    lead: 'Ваш код для Sonaluna:',
    use: (lifetime) =>
      `Введите его в приложении. Код одноразовый и действует ${lifetime}. Никому его не сообщайте.`,
    ignore: 'Если вы не запрашивали код, просто не обращайте внимания на это письмо.',
  },
  zh: {
    subject: '你的 Sonaluna 登录验证码',
    lead: '你的 Sonaluna 验证码是：',
    use: (lifetime) => `请在应用中输入。验证码${lifetime}内有效，仅可使用一次，请勿告诉他人。`,
    ignore: '如果这不是你本人的操作，请忽略这封邮件。',
  },
  es: {
    subject: 'Tu código de acceso a Sonaluna',
    lead: 'Tu código de Sonaluna es:',
    use: (lifetime) =>
      `Escríbelo en la aplicación. Sirve una sola vez y caduca en ${lifetime}. No lo compartas.`,
    ignore: 'Si no has pedido ningún código, puedes ignorar este correo.',
  },
  'pt-BR': {
    subject: 'Seu código de acesso ao Sonaluna',
    lead: 'Seu código do Sonaluna é:',
    use: (lifetime) =>
      `Digite-o no aplicativo. Ele vale uma única vez e expira em ${lifetime}. Não o compartilhe.`,
    ignore: 'Se você não pediu um código, pode ignorar este e-mail.',
  },
};

export const signInMail = (to: string, code: string, locale: Locale): Mail => {
  const { subject, lead, use, ignore } = WORDING[locale];
  const lifetime = (CODE_LIFETIME_MS / MINUTE_MS).toLocaleString(locale, {
    style: 'unit',
    unit: 'minute',
    unitDisplay: 'long',
  });
  return { to, subject, text: [lead, code, use(lifetime), ignore].join('\n\n') };
};
