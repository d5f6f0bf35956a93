import { characters, LONGEST_CHINESE_WORD, lookUpChinese } from '../lexicon/chinese';
import type { Span } from '../text/spans';

/** One way to read some characters. */
export type Reading = Span & { cost: number };

const UNKNOWN_CHARACTER_COST = 17;

export const HAN_RUN = /\p{Script=Han}+/gu;

/** Every character keeps its position. */
export const simplify = (text: string): string =>
  text.replace(/[一-鿿]/g, (character) => characters().simplified[character] ?? character);

const wordsAt = (text: string, start: number, limit: number): Reading[] => {
  const width = (text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1;
  const words = [{ start, end: start + width, cost: UNKNOWN_CHARACTER_COST }];
  for (let end = start + 1; end <= Math.min(limit, start + LONGEST_CHINESE_WORD); end += 1) {
    const word = lookUpChinese(text.slice(start, end));
    if (word) words.push({ start, end, cost: word.cost });
  }
  return words;
};

/** Splits a run of simplified characters into its likeliest words, and names if any are offered. */
export const segment = <Name extends Reading = never>(
  text: string,
  run: Span,
  namesAt: (start: number) => Name[] = () => [],
): (Reading | Name)[] => {
  const best: { total: number; last?: Reading }[] = [{ total: 0 }];
  for (let start = run.start; start < run.end; start += 1) {
    const soFar = best[start - run.start];
    if (!soFar) continue;
    for (const last of [...wordsAt(text, start, run.end), ...namesAt(start)]) {
      const total = soFar.total + last.cost;
      if (total < (best[last.end - run.start]?.total ?? Infinity))
        best[last.end - run.start] = { total, last };
    }
  }

  const readings: Reading[] = [];
  for (
    let step = best[run.end - run.start]?.last;
    step;
    step = best[step.start - run.start]?.last
  ) {
    readings.push(step);
  }
  return readings.reverse();
};
