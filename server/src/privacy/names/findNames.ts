import { type Finding, findMatches } from '../finding';

export const findNames = (text: string): Finding[] =>
  findMatches(text, /(?<=[\p{L},] )\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*/gu, 'name');
