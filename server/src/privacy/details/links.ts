import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };

import { type Finding, findingAt } from '../finding';

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false, urlAuth: true, tlds });

export const findLinks = (text: string): Finding[] =>
  (linkify.match(text.replace(/[\p{Script=Han}\uFFFC]/gu, (c) => ' '.repeat(c.length))) ?? []).map(
    (link) => findingAt(text, { start: link.index, end: link.lastIndex }, 'url'),
  );
