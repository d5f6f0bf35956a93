import type { Characters } from '../../server/src/privacy/lexicon/chinese';
import type { CountedWord, Headword } from './chineseSources';
import { fakerNames } from './faker';
import { ownList } from './sources';

type Sample = { items: string[]; weight: number };

const costOf = (share: number) => Math.round(-Math.log(share) * 10) / 10;

const mix = (...samples: Sample[]): Record<string, number> => {
  const shares = new Map<string, number>();
  for (const { items, weight } of samples) {
    for (const item of items) shares.set(item, (shares.get(item) ?? 0) + weight / items.length);
  }
  return Object.fromEntries(Array.from(shares, ([item, share]) => [item, costOf(share)]));
};

/** About 7% of people bear the first surname, 0.15% the hundredth. */
const shareAtRank = (rank: number) => 0.07 / (1 + rank / 8) ** 1.5;

const RAREST_FOREIGN_COST = 8;

export const buildCharacters = (headwords: Headword[], counted: CountedWord[]): Characters => {
  const ranked = ownList('surnames.zh').flatMap((entry) =>
    entry.length === 2 ? entry : [...entry],
  );
  const surnames = Object.fromEntries(
    [...new Set(ranked)].map((surname, rank) => [surname, costOf(shareAtRank(rank))]),
  );

  const common = new Set(headwords.filter(({ isProper }) => !isProper).map(({ word }) => word));
  const tagged = (wanted: string) =>
    counted.filter(({ word, tag }) => tag === wanted && !common.has(word)).map(({ word }) => word);
  const fullNames = tagged('nr').filter((word) => word.length === 3 && word.charAt(0) in surnames);
  const [commonest = '', others = ''] = ownList('given-names.zh');
  const foreign = mix(
    { items: [...tagged('nrt').join('')], weight: 0.7 },
    { items: [...ownList('foreign-names.zh').join('')], weight: 0.3 },
  );

  const inUse = new Set(headwords.flatMap(({ word }) => (word.length > 1 ? [...word] : [])));
  const variants = headwords.filter(
    ({ word, traditional }) => word.length === 1 && word !== traditional && !inUse.has(traditional),
  );

  return {
    surnames,
    givenNames: mix(
      { items: [...commonest], weight: 0.45 },
      { items: [...others, ...fakerNames('first_name', ['zh_CN']).join('')], weight: 0.3 },
      { items: fullNames.flatMap((name) => [...name.slice(1)]), weight: 0.25 },
    ),
    foreignNames: Object.fromEntries(
      Object.entries(foreign).filter(([, cost]) => cost <= RAREST_FOREIGN_COST),
    ),
    simplified: Object.fromEntries(variants.map(({ word, traditional }) => [traditional, word])),
  };
};
