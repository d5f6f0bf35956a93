import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { dataFile } from '../../paths';

/** The number stored with a word, or 0 for a word that is not there. */
export type WordGraph = (word: string) => number;

/**
 * Words that share their beginnings and endings, so that millions of forms fit in megabytes.
 * Two columns of equal length hold the nodes, root first. A node is a row (edge count, value),
 * then a row (letter, node) for each of its edges, in the order of the letters.
 */
export const openWordGraph = (cells: Uint32Array): WordGraph => {
  const letters = cells.subarray(0, cells.length / 2);
  const targets = cells.subarray(cells.length / 2);

  const follow = (node: number, letter: number): number | undefined => {
    let low = node + 1;
    let high = node + (letters[node] ?? 0);
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const found = letters[middle] ?? 0;
      if (found === letter) return targets[middle];
      if (found < letter) low = middle + 1;
      else high = middle - 1;
    }
    return undefined;
  };

  return (word) => {
    let node: number | undefined = 0;
    for (let index = 0; index < word.length && node !== undefined; index += 1) {
      node = follow(node, word.charCodeAt(index));
    }
    return node === undefined ? 0 : (targets[node] ?? 0);
  };
};

export const graphFile = (language: string): string => dataFile(`lexicon/${language}.graph.br`);

export const readWordGraph = (language: string): WordGraph => {
  const bytes = brotliDecompressSync(readFileSync(graphFile(language)));
  return openWordGraph(new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4));
};
