import { LINE_END, type TextList } from '../table/textList';

/** Positions in a sorted list, `to` excluded. */
export type Range = { from: number; to: number };

/** Sorted keys that share their first `depth` letters: a node of a trie that is never built. */
export type Branch = Range & { depth: number };

const NO_KEYS: Branch = { from: 0, to: 0, depth: 0 };
const END_OF_KEY = LINE_END.charCodeAt(0);
const SHORTEST_KEY_WITH_SLIP = 4;
const END_OF_ALPHABETS = 0x2e7f;

export const hasKeys = ({ from, to }: Range): boolean => from < to;

const firstAbove = (keys: TextList, code: number, { from, to, depth }: Branch) => {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (keys.codeAt(middle, depth) > code) to = middle;
    else from = middle + 1;
  }
  return from;
};

const follow = (keys: TextList, branch: Branch, letters: string): Branch => {
  for (let at = 0; at < letters.length; at++) {
    const code = letters.charCodeAt(at);
    const from = firstAbove(keys, code - 1, branch);
    if (from === branch.to || keys.codeAt(from, branch.depth) !== code) return NO_KEYS;
    branch = { from, to: firstAbove(keys, code, branch), depth: branch.depth + 1 };
  }
  return branch;
};

export const startingWith = (keys: TextList, start: string): Branch =>
  follow(keys, { from: 0, to: keys.length, depth: 0 }, start);

/** The keys that end where the branch does. They come first in it. */
export const wholeKeys = (keys: TextList, branch: Branch): Range => ({
  from: branch.from,
  to: firstAbove(keys, END_OF_KEY, branch),
});

/** Branches that `typed` misses by one letter added, dropped, changed or swapped with the next. */
export const oneSlipFrom = (keys: TextList, typed: string): Branch[] => {
  if (typed.length < SHORTEST_KEY_WITH_SLIP) return [];
  const found: Branch[] = [];
  let trunk = startingWith(keys, '');
  for (let depth = 0; depth < typed.length && hasKeys(trunk); depth++) {
    const [letter, rest, after] = [typed.charAt(depth), typed.slice(depth), typed.slice(depth + 1)];
    const swapped = after.charAt(0) + letter + after.slice(1);
    found.push(follow(keys, trunk, after), follow(keys, trunk, swapped));
    // Thousands of Chinese characters begin a name: too many to try in place of the first.
    const end = depth === 0 ? firstAbove(keys, END_OF_ALPHABETS, trunk) : trunk.to;
    for (let from = wholeKeys(keys, trunk).to; from < end;) {
      const to = firstAbove(keys, keys.codeAt(from, depth), { from, to: trunk.to, depth });
      const twig = { from, to, depth: depth + 1 };
      found.push(follow(keys, twig, after), follow(keys, twig, rest));
      from = to;
    }
    trunk = follow(keys, trunk, letter);
  }
  return found.filter(hasKeys);
};
