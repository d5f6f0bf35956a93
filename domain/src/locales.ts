export const LOCALES = ['en', 'ru', 'zh', 'es', 'pt-BR'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

/** Each language as its own speakers write it. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  ru: 'Русский',
  zh: '简体中文',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
};

const languageOf = (tag: string) => tag.toLowerCase().split(/[-_]/)[0];

/** The first of a device's preferred language tags that Sonaluna speaks. */
export const matchLocale = (tags: readonly string[]): Locale =>
  tags.flatMap((tag) => LOCALES.filter((locale) => languageOf(locale) === languageOf(tag)))[0] ??
  DEFAULT_LOCALE;
