import type { ChartPoint, Locale } from '@sonaluna/domain';

import { sentencesOf } from '../words';
import { GRAMMARS, type Grammar, type Place } from './grammar';
import { findMentions, type Imagery, type Mention } from './mentions';
import { tiePlaces, type PlaceMention, type PointMention, type Tie } from './ties';

/** "One of `points` stands in `place`". With no points, it is any point of the chart. */
export type Claim = { points: ChartPoint[]; place: Place };

/** What a text says of a chart. */
export type Statements = { claims: Claim[]; points: ChartPoint[]; namesHouse: boolean };

const CLAUSE_END = /[,，:：()（）—]/;

const isAside = ({ before, after }: Mention, grammar: Grammar) =>
  grammar.aside.test(`${before.split(CLAUSE_END).at(-1)} ${after.split(CLAUSE_END)[0]}`);

/** Who may be meant by a place that stands by no point: "…which sits in Leo", "your Leo pride". */
const looseOwners = (
  place: PlaceMention,
  { points, ties, earlier }: { points: PointMention[]; ties: Tie[]; earlier: ChartPoint[] },
  grammar: Grammar,
): ChartPoint[] | undefined => {
  if (place.everyday || isAside(place, grammar)) return undefined;
  if (place.kind === 'sign' && grammar.endsInIdentity.test(place.before)) return ['sun'];
  if (!grammar.endsInWithin.test(place.before))
    return place.kind === 'sign' && place.owned ? [] : undefined;
  if (points.length === 0) return place.kind === 'sign' || earlier.length > 0 ? earlier : undefined;
  const isPlaced = (point: PointMention) =>
    ties.some((tie) => tie.points.includes(point) && tie.place.kind === place.kind);
  return points.every(isPlaced) ? undefined : points.map(({ value }) => value);
};

const DEGREES =
  /\b\d\d?(?:[.,]\d\d?)? ?(?:°(?:\d\d?['′])?|degrees?|градус\p{L}*|grados?|graus?|度)/gu;

const plain = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[*_`]|\p{Cf}/gu, '')
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(DEGREES, '')
    .replace(/[‐‑]/g, '-')
    .replace(/[^\S\n]+/g, ' ');

export const readStatements = (text: string, locale: Locale, imagery: Imagery): Statements => {
  const grammar = GRAMMARS[locale];
  const claims: Claim[] = [];
  const named = new Set<ChartPoint>();
  let namesHouse = false;
  for (const sentence of sentencesOf(plain(text))) {
    const mentions = findMentions(sentence, grammar, imagery);
    const ties = tiePlaces(mentions, grammar, imagery);
    const tied = new Set<Mention>(ties.flatMap(({ points, place }) => [...points, place]));
    const meant = mentions.filter((one) => tied.has(one) || !(one.everyday || one.weak));
    const points = meant.filter((one) => one.kind === 'point');
    for (const tie of ties) claims.push({ ...tie, points: tie.points.map(({ value }) => value) });
    for (const place of meant) {
      if (place.kind === 'point' || tied.has(place)) continue;
      const owners = looseOwners(place, { points, ties, earlier: [...named] }, grammar);
      if (owners) claims.push({ points: owners, place });
    }
    for (const { value } of points) named.add(value);
    namesHouse ||= meant.some(({ kind }) => kind === 'house');
  }
  return { claims, points: [...named], namesHouse };
};
