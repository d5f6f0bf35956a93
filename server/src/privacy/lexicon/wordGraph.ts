import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { dataFile } from '../../paths';

/** The number stored with a word, or with a stretch of a text; 0 if it is not there. */
export type WordGraph = (text: string, start?: number, end?: number) => number;

const NO_NODE = -1;

/**
 * Words that share their beginnings and endings, so that millions of forms fit in megabytes.
 * Two columns of equal length hold the nodes, root first. A node is a row (edge count, value),
 * then a row (letter, node) for each of its edges, in the order of the letters.
 */
export const openWordGraph = (cells: Uint32Array): WordGraph => {
  const letters = cells.subarray(0, cells.length / 2);
  const targets = cells.subarray(cells.length / 2);

  const follow = (node: number, letter: number): number => {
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

  // The root of the Chinese graph has thousands of edges, and every look-up starts there.
  const afterFirstLetter = new Int32Array(0x10000).fill(NO_NODE);
  for (let row = 1; row <= (letters[0] ?? 0); row += 1)
    afterFirstLetter[letters[row] ?? 0] = targets[row] ?? NO_NODE;

  return (text, start = 0, end = text.length) => {
    let node = start === end ? 0 : (afterFirstLetter[text.charCodeAt(start)] ?? NO_NODE);
    for (let index = start + 1; index < end && node !== NO_NODE; index += 1) {
      node = follow(node, text.charCodeAt(index));
    }
    return node === NO_NODE ? 0 : (targets[node] ?? 0);
  };
};

export const graphFile = (language: string): string => dataFile(`lexicon/${language}.graph.br`);

export const readWordGraph = (language: string): WordGraph => {
  const bytes = brotliDecompressSync(readFileSync(graphFile(language)));
  return openWordGraph(new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4));
};
