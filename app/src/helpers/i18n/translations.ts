import type { Locale } from '@sonaluna/domain';

import en from './locales/en.json';
import es from './locales/es.json';
import ptBR from './locales/pt-BR.json';
import ru from './locales/ru.json';
import zh from './locales/zh.json';

export const TRANSLATIONS = { en, ru, zh, es, 'pt-BR': ptBR } satisfies Record<Locale, object>;
