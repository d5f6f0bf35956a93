import type { Mention } from '../names/people';
import { type Span, spanOf } from '../text/spans';
import { readSupport } from './context';
import { isPlainPair, offerNames } from './nameShapes';
import { createSegmenter, simplify } from './segment';

const HAN_RUN = /\p{Script=Han}{2,}/gu;

/** How much cheaper a two-character name becomes once the text has used it elsewhere. */
const SUPPORT_OF_REPEAT = 5;

/** Chinese has no capitals, so a name is whatever reads more plausibly as one than as words. */
export const findChineseNames = (folded: string): Mention[] => {
  const text = simplify(folded);
  const runs = Array.from(text.matchAll(HAN_RUN), spanOf);
  if (runs.length === 0) return [];
  const supportFor = readSupport(text);

  const isRepeat = new Uint8Array(text.length);

  const segment = createSegmenter<number>(text, (start, offer) =>
    offerNames(text, start, (length, cost, surnameLength = 0) => {
      if (cost === Infinity || (length === 2 && !isRepeat[start] && isPlainPair(text, start)))
        return;
      const repeat = length === 2 && isRepeat[start] ? SUPPORT_OF_REPEAT : 0;
      offer(length, cost - supportFor(start, start + length) - repeat, surnameLength);
    }),
  );
  const namesIn = (run: Span): Mention[] =>
    segment(run)
      .filter(({ tag }) => tag !== undefined)
      .map(({ start, end, tag: surnameLength = 0 }) => {
        const parts = [
          text.slice(start + surnameLength, end),
          text.slice(start, start + surnameLength),
        ];
        return { start, end, parts: parts.filter(Boolean) };
      });

  const firstReading = runs.map((run) => ({ run, names: namesIn(run) }));
  const met = new Set<string>();
  for (const { start, end, parts } of firstReading.flatMap(({ names }) => names)) {
    met.add(text.slice(start, end)).add(parts[0] ?? '');
  }
  const openings = new Set(Array.from(met, (name) => name.charCodeAt(0)));

  return firstReading.flatMap(({ run, names }) => {
    for (let at = run.start; at < run.end; at += 1) {
      if (openings.has(text.charCodeAt(at)) && met.has(text.slice(at, at + 2))) isRepeat[at] = 1;
    }
    for (const { start, end } of names) isRepeat.fill(0, start, end);
    return isRepeat.subarray(run.start, run.end).includes(1) ? namesIn(run) : names;
  });
};
