import { LOCALES } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { filterDream, hasPlaceholder } from '../../../server/src/privacy';

const SHAPE = /^\[[\p{L}_ -]{1,24}\d{0,2}\]$/u;
const EVERY_KIND =
  'Megan, a@example.com, 555-0142, example.com, @jo, 12 Oak Street, passport 533801946, owl';

describe('placeholders', () => {
  it.each(LOCALES)('names every kind of detail in %s, and knows each again', (locale) => {
    const { hidden } = filterDream({ text: EVERY_KIND, locale, hide: ['owl'] });
    expect(hidden.map(({ kind }) => kind).join(' ')).toBe(
      'name email phone url handle address id chosen',
    );
    for (const { placeholder } of hidden) {
      expect(placeholder).toMatch(SHAPE);
      expect(hasPlaceholder(`You met ${placeholder}.`)).toBe(true);
    }
  });

  it('follows the locale of the request', () => {
    expect(filterDream({ text: 'Megan and Tom', locale: 'ru' }).text).toBe(
      '[человек] and [человек 2]',
    );
  });

  it('stays distinct and in shape past 99', () => {
    const text = Array.from({ length: 250 }, (_, index) => `@owl${index}`).join(' ');
    const placeholders = filterDream({ text, locale: 'en' }).hidden.map((span) => span.placeholder);
    expect(new Set(placeholders).size).toBe(250);
    expect(placeholders.filter((placeholder) => !SHAPE.test(placeholder))).toEqual([]);
  });

  it.each([
    ['You met [Name].', true],
    ['你遇见了【某人 2】', true],
    ['梦里的【月亮】', false],
    ['A person (or two) [1]', false],
  ])('tells whether "%s" holds one', (text, expected) => {
    expect(hasPlaceholder(text)).toBe(expected);
  });
});
