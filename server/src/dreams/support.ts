import { tidyText } from '@sonaluna/domain';

import { fold, sentencesOf, wholeWords } from '../ai/words';
import { SUPPORT_PHRASES, type SupportPhrases } from './supportPhrases';

const compile = ({ harm, present, realLife, waking, dreaming, dreamt, denial }: SupportPhrases) => {
  const anyOf = (phrases: string[]) => wholeWords(phrases.join('|'));
  return {
    event: new RegExp(
      `(?<harm>${anyOf(harm)})|(?<dreaming>${anyOf(dreaming)})|${anyOf(dreamt)}|` +
        `(?<awake>${anyOf([...waking, ...realLife])})`,
      'g',
    ),
    present: new RegExp(anyOf(present)),
    realLife: new RegExp(`^[^,，]{0,40}${anyOf(realLife)}`),
    denial: new RegExp(`${anyOf(denial)} ?$`),
  };
};

const LANGUAGES = Object.values(SUPPORT_PHRASES).map(compile);

const NEARBY_CHARACTERS = 60;

const speaksIn = (sentences: string[], language: ReturnType<typeof compile>) => {
  let hasWoken = false;
  for (const sentence of sentences) {
    let toldAsDream = false;
    for (const { groups, index, 0: words } of sentence.matchAll(language.event)) {
      if (!groups?.harm) {
        toldAsDream = Boolean(groups?.dreaming);
        hasWoken = Boolean(groups?.awake);
        continue;
      }
      const before = sentence.slice(Math.max(0, index - NEARBY_CHARACTERS), index);
      const after = sentence.slice(index + words.length).slice(0, NEARBY_CHARACTERS);
      const isAwake =
        hasWoken ||
        language.realLife.test(after) ||
        (!toldAsDream && language.present.test(before + words + after));
      if (isAwake && !language.denial.test(before)) return true;
    }
  }
  return false;
};

/**
 * Whether the writer speaks of harming themselves outside the dream. It backs up the model's own
 * judgement and leans towards yes: a needless pointer to help costs little.
 */
export const speaksOfSelfHarm = (text: string): boolean => {
  const plain = fold(tidyText(text))
    .replace(/['’]/g, '')
    .replace(/[^\S\n]+/g, ' ');
  const sentences = sentencesOf(plain);
  return LANGUAGES.some((language) => speaksIn(sentences, language));
};
