import { chineseLexicon, wordCost } from '../lexicon/chinese';
import { follow, NO_NODE, ROOT, valueAt } from '../lexicon/wordGraph';
import type { Span } from '../text/spans';

/** For each position of a simplified text, the cheapest reading that ends there, and its last word. */
export type Lattice = { text: string; totals: Float64Array; lengths: Uint8Array; tags: Int8Array };

/** The tag of a word that comes from the lexicon. */
export const PLAIN_WORD = -1;

const UNKNOWN_CHARACTER_COST = 17;

export const createLattice = (text: string): Lattice => ({
  text,
  totals: new Float64Array(text.length + 1),
  lengths: new Uint8Array(text.length + 1),
  tags: new Int8Array(text.length + 1),
});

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

/** Splits a run the cheapest way, into words of the lexicon and whatever `offerMore` proposes. */
export const segment = (
  lattice: Lattice,
  run: Span,
  offerMore?: (start: number) => void,
): (Span & { tag: number })[] => {
  const { text, totals, lengths, tags } = lattice;
  const { words } = chineseLexicon();

  totals.fill(Infinity, run.start, run.end + 1)[run.start] = 0;
  for (let start = run.start; start < run.end; start += 1) {
    const width = (text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1;
    offer(lattice, start, start + width, UNKNOWN_CHARACTER_COST, PLAIN_WORD);
    for (let at = start, node = ROOT; at < run.end && node !== NO_NODE; at += 1) {
      node = follow(words, node, text.charCodeAt(at));
      offer(lattice, start, at + 1, wordCost(valueAt(words, node)), PLAIN_WORD);
    }
    offerMore?.(start);
  }

  const reading = [];
  for (let end = run.end; end > run.start; end -= lengths[end] || 1)
    reading.push({ start: end - (lengths[end] || 1), end, tag: tags[end] ?? PLAIN_WORD });
  return reading.reverse();
};
