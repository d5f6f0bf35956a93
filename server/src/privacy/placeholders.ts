import type { HiddenKind, Locale } from '@sonaluna/domain';

import type { Finding } from './finding';
import { anyLiteral } from './text/patterns';

const LABELS: Record<HiddenKind, Record<Locale, string>> = {
  name: { en: 'person', ru: 'человек', zh: '某人', es: 'persona', 'pt-BR': 'pessoa' },
  email: { en: 'email', ru: 'почта', zh: '邮箱', es: 'correo', 'pt-BR': 'e-mail' },
  phone: { en: 'phone', ru: 'телефон', zh: '电话', es: 'teléfono', 'pt-BR': 'telefone' },
  url: { en: 'link', ru: 'ссылка', zh: '链接', es: 'enlace', 'pt-BR': 'link' },
  handle: { en: 'username', ru: 'аккаунт', zh: '账号', es: 'usuario', 'pt-BR': 'usuário' },
  address: { en: 'address', ru: 'адрес', zh: '地址', es: 'dirección', 'pt-BR': 'endereço' },
  id: { en: 'number', ru: 'номер', zh: '号码', es: 'número', 'pt-BR': 'número' },
  chosen: { en: 'hidden', ru: 'скрыто', zh: '已隐藏', es: 'oculto', 'pt-BR': 'oculto' },
};

const ANY_LABEL = anyLiteral(Object.values(LABELS).flatMap((labels) => Object.values(labels)));

// A model may reword a label, or swap in the Chinese brackets that it also uses for emphasis.
const PLACEHOLDER = new RegExp(
  String.raw`\[[\p{L}_ -]{1,24}\d{0,2}\]|[【［]${ANY_LABEL} ?\d{0,2}[】］]`,
  'iu',
);

export const hasPlaceholder = (text: string): boolean => PLACEHOLDER.test(text);

/** Nothing, 2 … 99, a0 … a99, b0 …: a placeholder ends in two digits at most. */
const ordinalMark = (ordinal: number): string => {
  if (ordinal === 1) return '';
  const hundreds = Math.floor(ordinal / 100);
  return ` ${hundreds === 0 ? '' : (hundreds + 9).toString(36)}${ordinal % 100}`;
};

/** Numbers the people and details of one dream in the order in which it is asked about them. */
export const createPlaceholders = (locale: Locale): ((finding: Finding) => string) => {
  const ordinals: Partial<Record<HiddenKind, Map<string, number>>> = {};
  return ({ kind, identity }) => {
    const seen = (ordinals[kind] ??= new Map<string, number>());
    const ordinal = seen.get(identity) ?? seen.size + 1;
    seen.set(identity, ordinal);
    return `[${LABELS[kind][locale]}${ordinalMark(ordinal)}]`;
  };
};
