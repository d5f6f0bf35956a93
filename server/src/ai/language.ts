import type { Locale } from '@sonaluna/domain';

import { fold } from './words';

const wordSet = (words: string) => new Set(words.split(' '));

// Common words of each language written in Latin letters. One that neighbours share counts for each.
const COMMON_WORDS = Object.entries({
  en: wordSet(
    'the and of to you your is are in it that this with what may might for which how when where ' +
      'can could from does be an or on at dream feel life a as do no me',
  ),
  es: wordSet(
    'el la los las y en un una tu tus con del al es puede podria quiza quizas sueno cual cuando ' +
      'donde lo su sin muy pero hay ti le a o no me de que se te por para como esta este vida mas',
  ),
  'pt-BR': wordSet(
    'os e em um uma seu sua seus suas com da das dos na ao voce pode talvez sonho qual quando ' +
      'onde nao sem muito mais ou a as do o no me de que se te por para como esta este vida mas',
  ),
  fr: wordSet('les et vous votre vos est une dans des du peut qui avec reve le la de un en que'),
  de: wordSet('der die und ist ein eine nicht mit sie ihr ihre dein deine du zu traum das in'),
  it: wordSet('il di che tuo tua della nel non per sono puo sogno la le e un una con in ti'),
});

/** About as many Chinese characters as make a word. */
const HAN_WORD = /\p{sc=Han}{1,2}/gu;
const SCRIPT_WORDS: Partial<Record<Locale, RegExp>> = { ru: /\p{sc=Cyrillic}+/gu, zh: HAN_WORD };
const LATIN_WORD = /\p{sc=Latin}+/gu;
const ANY_WORD = /\p{sc=Han}{1,2}|[^\P{L}\p{sc=Han}]+/gu;
/** Letters of Ukrainian, Serbian and Japanese, which share a script with Russian or Chinese. */
const NEIGHBOURS_LETTER = /[іїєґђјљњћџ\p{sc=Hiragana}]/giu;
const QUOTATION = /"[^"]{0,300}"|“[^”]{0,300}”|«[^»]{0,300}»|「[^」]{0,300}」/g;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** By how many words another language leads `locale` in the text; 0 or less when none does. */
const foreignLead = (text: string, locale: Locale): number => {
  const inScript = count(text, SCRIPT_WORDS[locale] ?? LATIN_WORD);
  const scriptLead = count(text, ANY_WORD) - 2 * inScript;
  if (locale in SCRIPT_WORDS) return Math.max(scriptLead, count(text, NEIGHBOURS_LETTER) - 2);
  const words = fold(text).match(LATIN_WORD) ?? [];
  const hits = (isOwn: boolean) =>
    COMMON_WORDS.filter(([language]) => (language === locale) === isOwn).map(
      ([, common]) => words.filter((word) => common.has(word)).length,
    );
  return Math.max(scriptLead, Math.max(...hits(false)) - Math.max(...hits(true)));
};

/** A short passage may borrow a word or two; the whole may not lean another way at all. */
const PASSAGE_LEAD = 3;

/** False only on evidence of another language. Quotations don't count: a dream may be in any. */
export const isWrittenIn = (locale: Locale, passages: string[]): boolean => {
  const ownWords = passages.map((passage) => passage.replace(QUOTATION, ' ').trim() || passage);
  return (
    foreignLead(ownWords.join('\n'), locale) <= 0 &&
    ownWords.every((passage) => foreignLead(passage, locale) < PASSAGE_LEAD)
  );
};
