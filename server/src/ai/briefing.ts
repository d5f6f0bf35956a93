import { wordingFor, type Chart, type ChartPoint, type Locale, type Sign } from '@sonaluna/domain';

import { chartFacts, type ChartFact } from './chartFacts';

type SignedFact = ChartFact & { sign: Sign };

export type BriefedPlacement = SignedFact & { name: string; explanation?: string };

/** Close to Qwen3's tokenizer in all five languages. */
export const estimateTokens = (text: string): number => {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const latin = count(/[ -ÿ\n]/g);
  const cyrillic = count(/\p{sc=Cyrillic}/gu);
  return Math.ceil(latin * 0.3 + cyrillic * 0.4 + (text.length - latin - cyrillic) * 0.8);
};

/** Told of a body whose sign is in doubt, a model makes one up. */
export const signedFacts = (chart: Chart) =>
  chartFacts(chart).filter((fact): fact is SignedFact => fact.sign !== undefined);

const describe = ({ body, sign, house }: SignedFact, locale: Locale, explainHouses: boolean) => {
  const words = wordingFor(locale);
  const title = words.placementTitle(body, sign);
  const text = words.placementText(body, sign);
  if (!house || body === 'ascendant' || body === 'midheaven')
    return { name: title, explanation: text };
  return {
    name: `${title}${locale === 'zh' ? '，' : ', '}${words.houseName(house)}`,
    explanation: explainHouses ? `${text} ${words.bodyInHouseText(body, house)}` : text,
  };
};

/**
 * The chart's `points`, most relevant first, in the words of the app's own sheets. Each is named;
 * the first is explained, and so are more, up to `explained`, for as long as `tokens` last.
 */
export const briefPlacements = (
  chart: Chart,
  points: readonly ChartPoint[],
  locale: Locale,
  { tokens = Infinity, explained = Infinity, explainHouses = true } = {},
): BriefedPlacement[] => {
  const facts = signedFacts(chart);
  const described = points
    .flatMap((point) => facts.filter(({ body }) => body === point))
    .map((fact) => {
      const { name, explanation } = describe(fact, locale, explainHouses);
      return { named: { ...fact, name }, explanation };
    });
  let left = tokens - estimateTokens(JSON.stringify(described.map(({ named }) => named)));
  return described.map(({ named, explanation }, at) => {
    left -= estimateTokens(JSON.stringify({ explanation }));
    return at === 0 || (at < explained && left >= 0) ? { ...named, explanation } : named;
  });
};
