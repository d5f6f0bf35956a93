import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { dataFile } from '../../paths';

/**
 * Words that share their beginnings and endings, so that millions of forms fit in megabytes.
 * Two columns of equal length hold the nodes, root first. A node is a row (edge count, value),
 * then a row (letter, node) for each of its edges, in the order of the letters.
 */
export type WordGraph = { letters: Int32Array; targets: Int32Array; fromRoot: Int32Array };

export const ROOT = 0;
export const NO_NODE = -1;
export const CHARACTER_CODES = 0x10000;

export const openWordGraph = ({ buffer, byteOffset, byteLength }: ArrayBufferView): WordGraph => {
  const cells = new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
  const letters = cells.subarray(0, cells.length / 2);
  const targets = cells.subarray(cells.length / 2);

  // The root of the Chinese graph has thousands of edges, and every look-up starts there.
  const fromRoot = new Int32Array(CHARACTER_CODES).fill(NO_NODE);
  for (let row = 1; row <= (letters[ROOT] ?? 0); row += 1)
    fromRoot[letters[row] ?? 0] = targets[row] ?? NO_NODE;
  return { letters, targets, fromRoot };
};

export const follow = (
  { letters, targets, fromRoot }: WordGraph,
  node: number,
  letter: number,
): number => {
  if (node === ROOT) return fromRoot[letter] ?? NO_NODE;
  let low = node + 1;
  let high = node + (letters[node] ?? 0);
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const found = letters[middle] ?? 0;
    if (found === letter) return targets[middle] ?? NO_NODE;
    if (found < letter) low = middle + 1;
    else high = middle - 1;
  }
  return NO_NODE;
};

/** The number stored with the word that ends at a node; 0 if none does. */
export const valueAt = ({ targets }: WordGraph, node: number): number =>
  node === NO_NODE ? 0 : (targets[node] ?? 0);

export const valueOf = (graph: WordGraph, text: string, start = 0, end = text.length): number => {
  let node = ROOT;
  for (let at = start; at < end && node !== NO_NODE; at += 1)
    node = follow(graph, node, text.charCodeAt(at));
  return valueAt(graph, node);
};

export const graphFile = (language: string): string => dataFile(`lexicon/${language}.graph.br`);

export const readWordGraph = (language: string): WordGraph =>
  openWordGraph(brotliDecompressSync(readFileSync(graphFile(language))));
