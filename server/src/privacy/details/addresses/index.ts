import { type Finding, findingAt } from '../../finding';
import { allMatches } from '../../text/patterns';
import { spanOf } from '../../text/spans';
import { isOrdinaryWord } from '../ordinaryWords';
import { CHINESE_ADDRESSES } from './chinese';
import { ENGLISH_ADDRESSES } from './english';
import { IBERIAN_ADDRESSES } from './iberian';
import { RUSSIAN_ADDRESSES } from './russian';

const PATTERNS = [
  ...ENGLISH_ADDRESSES,
  ...IBERIAN_ADDRESSES,
  ...RUSSIAN_ADDRESSES,
  ...CHINESE_ADDRESSES,
];

const CAPITALISED = /^\p{Lu}\p{Ll}/u;
const CONTRACTION = /n't|'s/g;
const MORE_CAPITALS = /(?:(?: d[aeo]s?| del)? \p{Lu}\p{Ll}+){0,3}/uy;

export const findAddresses = (text: string, typed: string): Finding[] =>
  PATTERNS.flatMap((pattern) => allMatches(text, pattern)).flatMap((match) => {
    const span = spanOf(match);
    const { lead, proper } = match.indices?.groups ?? {};
    if (lead) span.start = lead[0];
    if (proper) {
      const words = text
        .slice(...proper)
        .replace(CONTRACTION, '')
        .split(/[ -]/);
      if (!CAPITALISED.test(typed.slice(...proper)) && words.every(isOrdinaryWord)) return [];
      MORE_CAPITALS.lastIndex = span.end;
      if (proper[1] === span.end) span.end += MORE_CAPITALS.exec(typed)?.[0].length ?? 0;
    }
    return findingAt(text, span, 'address');
  });
