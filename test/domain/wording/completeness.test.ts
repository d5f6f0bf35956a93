import { LOCALES, wordingFor, type Locale } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { ASPECTS, everyLabel, everyPassage, TRANSITS } from './combinations';

const FOREIGN_CHARACTER: Record<Locale, RegExp> = {
  en: /[^a-z\d .,:;?°’“”-]/i,
  ru: /[^а-яё\d .,:;?°«»—-]/i,
  zh: /[^\p{Script=Han}\d。，、：；？°“”]/u,
  es: /[^a-záéíóúüñ\d .,:;¿?°«»]/i,
  'pt-BR': /[^a-záàâãéêíóôõúç\d .,:;?°“”-]/i,
};

const LEFTOVER = /undefined|\bnull\b|NaN|\s\s|^\s|\s$|\s[.,:;?]|[.,。，]{2}/;

const GRAMMAR_SLIP: Record<Locale, RegExp> = {
  en: /\ba (?!one)[aeio]|\ban [^aeiouh]|\bthe (the|your)\b/i,
  ru: /(^| )(в Льве|вы (сам|сама|готов|готова|должен|должна)[ ,.?])/i,
  zh: /的的|您/,
  es: /(^| )((a|de) el |o h?o|y h?i[^e]|(tú|ti) mism[oa])/i,
  'pt-BR': /(^| )((em|por|a) [oa]s? |de [oa] (Sol|Lua|seu|sua)|você mesm[oa]|si mesm[oa])/i,
};

const matching = (texts: string[], pattern: RegExp) => [
  ...new Set(texts.filter((text) => pattern.test(text))),
];

describe.each(LOCALES)('every combination in %s', (locale) => {
  const words = wordingFor(locale);
  const labels = everyLabel(words);
  const passages = everyPassage(words);
  const texts = [...labels, ...passages];

  it('gives text in the language’s own script and punctuation', () => {
    expect(texts.filter((text) => !text)).toEqual([]);
    expect(matching(texts, FOREIGN_CHARACTER[locale])).toEqual([]);
  });

  it('leaves no placeholder or stray space', () => {
    expect(matching(texts, LEFTOVER)).toEqual([]);
  });

  it('makes none of the language’s usual slips', () => {
    expect(matching(texts, GRAMMAR_SLIP[locale])).toEqual([]);
  });

  it('starts each sentence with a capital', () => {
    expect(matching(texts, /(^|[.?] )[¿«“]*\p{Ll}/u)).toEqual([]);
  });

  it('ends passages with a stop, and labels without one', () => {
    expect(matching(passages, /[^.?。？]$/)).toEqual([]);
    expect(matching(labels, /[.?。？]$/)).toEqual([]);
  });

  it('keeps summaries and headlines short enough for a row', () => {
    expect(matching(ASPECTS.map(words.aspectSummary), /.{46}/)).toEqual([]);
    expect(matching(TRANSITS.map(words.transitHeadline), /.{51}/)).toEqual([]);
  });

  it('shares no passage with another language', () => {
    const others = LOCALES.filter((other) => other !== locale);
    const foreign = new Set(others.flatMap((other) => everyPassage(wordingFor(other))));
    expect(passages.filter((passage) => foreign.has(passage))).toEqual([]);
  });

  it('explains an aspect the same way whichever body comes first', () => {
    const reversed = ASPECTS.map(({ a, b, type }) => ({ a: b, b: a, type }));
    expect(reversed.map(words.aspectText)).toEqual(ASPECTS.map(words.aspectText));
    expect(reversed.map(words.aspectSummary)).toEqual(ASPECTS.map(words.aspectSummary));
  });

  it('names the aspect in each text that explains one', () => {
    const lacksName = (text: string, type) =>
      !text.toLowerCase().includes(
        words
          .aspectName(type)
          .toLowerCase()
          .replace(/[еья]$/, ''),
      );
    expect(ASPECTS.filter((one) => lacksName(words.aspectText(one), one.type))).toEqual([]);
    expect(TRANSITS.filter((one) => lacksName(words.transitText(one), one.type))).toEqual([]);
  });
});

it('opens every Spanish question with ¿', () => {
  const unpaired = everyPassage(wordingFor('es')).filter(
    (text) => text.split('¿').length !== text.split('?').length,
  );
  expect(unpaired).toEqual([]);
});
