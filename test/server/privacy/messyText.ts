import fc from 'fast-check';

import { readCases, REFERENCE } from './cases';

const scrap = fc
  .tuple(fc.constantFrom(...readCases(REFERENCE).map(({ text }) => text)), fc.nat(80), fc.nat(40))
  .map(([text, from, length]) => text.slice(from, from + length));

const oddity = fc.constantFrom(
  ...[
    ' ',
    '\r\n',
    '\u00a0',
    '\u200b',
    '\u0301',
    '’',
    '👩‍👧',
    '１２',
    'İ',
    'ΟΔΟΣ',
    'ﬁ',
    '™',
    '𠮷',
    '@',
    '.',
  ],
);

/** Scraps of dreams in every language, run together with whatever else a keyboard can produce. */
export const messyText = fc
  .array(fc.oneof(scrap, oddity, fc.string({ unit: 'binary', maxLength: 3 })), { maxLength: 12 })
  .map((pieces) => pieces.join(''));
