import { type Finding, findingAt } from '../../finding';
import { allMatches } from '../../text/patterns';
import { type Span, spanOf } from '../../text/spans';
import { isOrdinaryWord } from '../ordinaryWords';
import { CHINESE_ADDRESSES } from './chinese';
import { ENGLISH_ADDRESSES } from './english';
import { IBERIAN_ADDRESSES } from './iberian';
import { RUSSIAN_ADDRESSES } from './russian';

const NON_CHINESE_STRETCH = /[^一-鿿]{6,}/g;

// Each family of patterns searches only where its script is written.
const FAMILIES = [
  { script: /[a-z][ ./:\d]/, patterns: [...ENGLISH_ADDRESSES, ...IBERIAN_ADDRESSES] },
  { script: /[а-я]/, patterns: RUSSIAN_ADDRESSES },
];

const CAPITALISED = /^\p{Lu}\p{Ll}/u;
const CONTRACTION = /n't|'s/g;
const MORE_CAPITALS = /(?:(?: d[aeo]s?| del)? \p{Lu}\p{Ll}+){0,3}/uy;

const search = (patterns: readonly RegExp[], text: string, typed: string, offset: number) => {
  const spans: Span[] = [];
  for (const pattern of patterns) {
    for (const match of allMatches(text, pattern)) {
      const { lead, proper } = match.indices?.groups ?? {};
      let { end } = spanOf(match);
      if (proper) {
        const words = text
          .slice(...proper)
          .replace(CONTRACTION, '')
          .split(/[ -]/);
        if (!CAPITALISED.test(typed.slice(...proper)) && words.every(isOrdinaryWord)) continue;
        MORE_CAPITALS.lastIndex = end;
        if (proper[1] === end) end += MORE_CAPITALS.exec(typed)?.[0].length ?? 0;
      }
      spans.push({ start: offset + (lead?.[0] ?? match.index), end: offset + end });
    }
  }
  return spans;
};

export const findAddresses = (text: string, typed: string): Finding[] => {
  const spans = search(CHINESE_ADDRESSES, text, typed, 0);
  for (const { 0: stretch, index } of allMatches(text, NON_CHINESE_STRETCH)) {
    for (const { script, patterns } of FAMILIES)
      if (script.test(stretch)) spans.push(...search(patterns, stretch, typed.slice(index), index));
  }
  return spans.map((span) => findingAt(text, span, 'address'));
};
