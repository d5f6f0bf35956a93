import { chineseLexicon, wordCost } from '../lexicon/chinese';
import { follow, NO_NODE, ROOT, valueAt } from '../lexicon/wordGraph';
import type { Span } from '../text/spans';

/** A simplified text, and for each position the cheapest reading that ends there and its last word. */
export type Lattice = {
  codes: Uint16Array;
  totals: Float64Array;
  lengths: Uint8Array;
  tags: Int8Array;
};

/** The tag of a word that comes from the lexicon. */
export const PLAIN_WORD = -1;

const UNKNOWN_CHARACTER_COST = 17;

// One read past the end of a table undoes the engine's optimised code.
export const MARGIN = 8;

const isHighSurrogate = (code: number) => code >= 0xd800 && code <= 0xdbff;

export const createLattice = (text: string): Lattice => {
  const size = text.length + MARGIN;
  const codes = new Uint16Array(size);
  for (let at = 0; at < text.length; at += 1) codes[at] = text.charCodeAt(at);
  return {
    codes,
    totals: new Float64Array(size),
    lengths: new Uint8Array(size),
    tags: new Int8Array(size),
  };
};

/** Proposes to read a stretch of the text as one word. */
export const offer = (
  { totals, lengths, tags }: Lattice,
  start: number,
  end: number,
  cost: number,
  tag: number,
): void => {
  const total = (totals[start] ?? 0) + cost;
  if (total >= (totals[end] ?? 0)) return;
  totals[end] = total;
  lengths[end] = end - start;
  tags[end] = tag;
};

/**
 * Splits a run the cheapest way, into words of the lexicon and whatever `offerMore` proposes at each
 * position. `pair` is the lexicon's value for the two characters there.
 */
export const segment = (
  lattice: Lattice,
  { start: from, end: to }: Span,
  offerMore?: (start: number, pair: number) => void,
): (Span & { tag: number })[] => {
  const { codes, totals, lengths, tags } = lattice;
  const { words } = chineseLexicon();

  for (let at = from; at <= to; at += 1) totals[at] = at === from ? 0 : Infinity;
  for (let start = from; start < to; start += 1) {
    const width = isHighSurrogate(codes[start] ?? 0) ? 2 : 1;
    offer(lattice, start, start + width, UNKNOWN_CHARACTER_COST, PLAIN_WORD);
    let pair = 0;
    for (let at = start, node = ROOT; at < to && node !== NO_NODE; at += 1) {
      node = follow(words, node, codes[at] ?? 0);
      const word = valueAt(words, node);
      if (word !== 0) offer(lattice, start, at + 1, wordCost(word), PLAIN_WORD);
      if (at === start + 1) pair = word;
    }
    offerMore?.(start, pair);
  }

  const reading = [];
  for (let end = to; end > from; end -= lengths[end] || 1)
    reading.push({ start: end - (lengths[end] || 1), end, tag: tags[end] ?? PLAIN_WORD });
  return reading.reverse();
};
