import { type Finding, findMatches } from '../finding';

export const findHandles = (text: string): Finding[] =>
  findMatches(text, /@[\p{L}\p{N}_]+(?:[.-][\p{L}\p{N}_]+)*/gu, 'handle');
