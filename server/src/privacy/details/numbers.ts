import { type Finding, findMatches } from '../finding';

export const findNumbers = (text: string): Finding[] =>
  findMatches(text, /[+(]?\d(?:[ ().-]{0,2}\d){6,}/g, 'phone');
