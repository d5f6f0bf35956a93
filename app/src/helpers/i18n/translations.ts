import type { Locale } from '@sonaluna/domain';

import { strings as en } from './locales/en';
import { strings as es } from './locales/es';
import { strings as ptBR } from './locales/pt-BR';
import { strings as ru } from './locales/ru';
import { strings as zh } from './locales/zh';

export const TRANSLATIONS = { en, ru, zh, es, 'pt-BR': ptBR } satisfies Record<Locale, object>;
