import { wordingFor, type Chart, type ChartPoint, type Locale } from '@sonaluna/domain';

import { chartFacts, type ChartFact } from './chartFacts';

export type BriefedPlacement = ChartFact & { name: string; explanation?: string };

/** Close to Qwen3's tokenizer in all five languages. */
export const estimateTokens = (text: string): number => {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const latin = count(/[ -ÿ\n]/g);
  const cyrillic = count(/\p{sc=Cyrillic}/gu);
  return Math.ceil(latin * 0.3 + cyrillic * 0.4 + (text.length - latin - cyrillic) * 0.8);
};

const describe = ({ body, sign, house }: ChartFact, locale: Locale, explainHouses: boolean) => {
  const words = wordingFor(locale);
  const title = sign ? words.placementTitle(body, sign) : words.pointName(body);
  const text = sign ? words.placementText(body, sign) : words.pointText(body);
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
  const facts = chartFacts(chart);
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
