import { LOCALES } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { filterDream } from '../../../server/src/privacy';
import { FIXTURES, readCases, REFERENCE, SEED } from './cases';
import { messyText } from './messyText';

const texts = [REFERENCE, ...FIXTURES].flatMap(readCases).map(({ text }) => text);

const hiddenIn = (text: string) =>
  filterDream({ text, locale: 'en' }).hidden.map(({ start, end, placeholder }) => ({
    typed: text.slice(start, end),
    placeholder,
  }));

const fullWidth = (character: string) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

const RETYPINGS: Record<string, (text: string) => string> = {
  'decomposed accents': (text) => text.normalize('NFD'),
  'full-width digits and letters': (text) => text.replace(/[\da-z@]/gi, fullWidth),
  'no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'doubled spaces': (text) => text.replaceAll(' ', '  '),
  'zero-width spaces': (text) => text.replace(/(?<=[\p{L}\d])(?=[\p{L}\d])/gu, '\u200b'),
  'curly quotes': (text) => text.replaceAll("'", '’'),
  'non-breaking hyphens': (text) => text.replaceAll('-', '\u2011'),
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
};

describe('text as people type it', () => {
  it.each(Object.entries(RETYPINGS))('hides the same details with %s', (_name, retype) => {
    for (const text of texts) {
      const expected = hiddenIn(text).map((span) => ({ ...span, typed: retype(span.typed) }));
      expect(hiddenIn(retype(`\ufeff🌙👩‍👧\n${text}\n`))).toEqual(expected);
    }
  });

  it('goes by the text, whatever the language of the interface', () => {
    for (const text of texts) {
      const spans = LOCALES.map((locale) =>
        filterDream({ text, locale })
          .hidden.map(({ start, end }) => [start, end])
          .join(),
      );
      expect(new Set(spans).size).toBe(1);
    }
  });

  it('gives ordered spans that turn the original into the filtered text', () => {
    const property = fc.property(messyText, (text) => {
      const preview = filterDream({ text, locale: 'en' });
      let rebuilt = '';
      let position = 0;
      for (const { start, end, placeholder } of preview.hidden) {
        expect(start).toBeGreaterThanOrEqual(position);
        expect(end).toBeGreaterThan(start);
        rebuilt += text.slice(position, start) + placeholder;
        position = end;
      }
      expect(rebuilt + text.slice(position)).toBe(preview.text);
      expect(preview.text.isWellFormed()).toBe(true);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
