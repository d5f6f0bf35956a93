import { ERROR_STATUS, LOCALES, matchLocale } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { TRANSLATIONS } from '../../app/src/helpers/i18n/translations';
import { createDateFormats } from '../../app/src/helpers/utils/dates';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const placeholdersByKey = (locale) => {
  const byKey = {};
  for (const [key, text] of flatten(TRANSLATIONS[locale])) {
    const stem = key.replace(PLURAL, '');
    const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    byKey[stem] = [...new Set([...(byKey[stem] ?? []), ...names])].sort();
  }
  return byKey;
};

describe.each(LOCALES)('%s', (locale) => {
  const texts = new Map(flatten(TRANSLATIONS[locale]));

  it('has the keys and placeholders that English has', () => {
    expect(placeholdersByKey(locale)).toEqual(placeholdersByKey('en'));
  });

  it('has a form for every count', () => {
    const rules = new Intl.PluralRules(locale);
    const needed = [...texts.keys()]
      .filter((key) => PLURAL.test(key))
      .flatMap((key) =>
        [0, 1, 2, 5, 21].map((count) => key.replace(PLURAL, `_${rules.select(count)}`)),
      );
    expect(needed.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('has a message for every error code', () => {
    expect(Object.keys(ERROR_STATUS).filter((code) => !texts.get(`errors.${code}`))).toEqual([]);
  });

  if (locale === 'en') return;

  it('leaves no sentence in English', () => {
    const sentences = flatten(TRANSLATIONS.en).filter(([, text]) =>
      /[a-z]{3,} [a-z]{3,}/.test(text.replace(/{{.*?}}/g, '')),
    );
    expect(sentences.filter(([key, text]) => texts.get(key) === text)).toEqual([]);
  });
});

describe('the first language', () => {
  it.each([
    ['zh-Hans-CN', 'zh', '2027年3月'],
    ['zh-CN', 'zh', '2027年3月'],
    ['pt-BR', 'pt-BR', 'Março de 2027'],
    ['pt-PT', 'pt-BR', 'Março de 2027'],
    ['es-419', 'es', 'Marzo de 2027'],
    ['ru_RU', 'ru', 'Март 2027'],
    ['de-DE', 'en', 'March 2027'],
  ])('of a %s device is %s, and month names follow', (tag, locale, month) => {
    expect(matchLocale([tag])).toBe(locale);
    expect(createDateFormats(matchLocale([tag]), tag).month('2027-03-01')).toBe(month);
  });

  it('is the first of the device’s that the app speaks', () => {
    expect(matchLocale(['uk-UA', 'ru-UA', 'en-US'])).toBe('ru');
  });
});
