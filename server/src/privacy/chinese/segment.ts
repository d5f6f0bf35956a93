import { characters, LONGEST_CHINESE_WORD, lookUpChinese } from '../lexicon/chinese';
import type { Span } from '../text/spans';

/** Proposes to read the next `length` characters as one word. */
type Offer<Tag> = (length: number, cost: number, tag?: Tag) => void;

const UNKNOWN_CHARACTER_COST = 17;

/** Every character keeps its position. */
export const simplify = (text: string): string => {
  const { traditional, simplified } = characters();
  return text.replace(traditional, (character) => simplified.get(character) ?? character);
};

/**
 * Makes a function that splits a run of simplified characters the cheapest way, into words of the
 * lexicon and whatever `offerMore` proposes at each position.
 */
export const createSegmenter = <Tag>(
  text: string,
  offerMore?: (start: number, offer: Offer<Tag>) => void,
) => {
  // For each position, the cheapest reading that ends there.
  const totals = new Float64Array(text.length + 1);
  const lastLengths = new Uint8Array(text.length + 1);
  const lastTags = new Array<Tag | undefined>(text.length + 1);
  let [start, limit] = [0, 0];

  const offer: Offer<Tag> = (length, cost, tag) => {
    const end = start + length;
    const total = (totals[start] ?? Infinity) + cost;
    if (end > limit || total >= (totals[end] ?? 0)) return;
    totals[end] = total;
    lastLengths[end] = length;
    lastTags[end] = tag;
  };

  return (run: Span): (Span & { tag?: Tag })[] => {
    totals.fill(Infinity, run.start, run.end + 1)[run.start] = 0;
    for (start = run.start, limit = run.end; start < limit; start += 1) {
      offer((text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1, UNKNOWN_CHARACTER_COST);
      for (let length = 1; length <= Math.min(limit - start, LONGEST_CHINESE_WORD); length += 1) {
        offer(length, lookUpChinese(text, start, start + length)?.cost ?? Infinity);
      }
      offerMore?.(start, offer);
    }

    const words = [];
    for (let end = run.end; end > run.start; end -= lastLengths[end] || 1) {
      words.push({ start: end - (lastLengths[end] || 1), end, tag: lastTags[end] });
    }
    return words.reverse();
  };
};
