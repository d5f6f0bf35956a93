import {
  birthDetailsSchema,
  codeCheckSchema,
  countCharacters,
  dreamRequestSchema,
} from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('signing in', () => {
  it.each([
    [' Ana@Example.com ', '123 456'],
    ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', '１２３４５６'],
    ['ana@example.com\u200B\n', '123-456\u00A0'],
  ])('reads %j and %j as the clean pair', (email, code) => {
    expect(codeCheckSchema.validateSync({ email, code })).toEqual({
      email: 'ana@example.com',
      code: '123456',
    });
  });

  it.each([
    'ana',
    'ana@example',
    'ana@example.com, kim@example.com',
    'ana@example.com\r\nBcc: kim@example.com',
  ])('refuses %j', (email) => {
    expect(codeCheckSchema.isValidSync({ email, code: '123456' })).toBe(false);
  });
});

describe('a dream’s length', () => {
  it.each([
    [19, false],
    [20, true],
    [4000, true],
    [4001, false],
  ])('of %i emoji is accepted: %s', (length, isValid) => {
    expect(
      dreamRequestSchema.isValidSync({ text: ` ${'🌙'.repeat(length)}\n`, feeling: 'calm' }),
    ).toBe(isValid);
  });

  it('is the same however accents and line ends are spelled', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'aéñãйё梦🌙 \n') }), (text) => {
        expect(countCharacters(`  ${text.normalize('NFD').replaceAll('\n', '\r\n')}\t`)).toBe(
          countCharacters(text),
        );
      }),
      { seed: 3 },
    );
  });
});

describe('birth details', () => {
  const birth = {
    birthDate: '2000-02-29',
    birthTime: '09:30',
    placeName: 'London',
    lat: 51.5,
    lon: 0,
    tz: 'Europe/London',
  };

  it.each(['9:30', ' 09:30:00', '０９：３０'])('read the time %j as 09:30', (birthTime) => {
    expect(birthDetailsSchema.validateSync({ ...birth, birthTime }).birthTime).toBe('09:30');
  });

  it('drop the time once it is marked unknown', () => {
    expect(
      birthDetailsSchema.validateSync({ ...birth, timeUnknown: true }).birthTime,
    ).toBeUndefined();
  });

  it.each([
    { birthDate: '1900-02-29' },
    { birthDate: '1899-12-31' },
    { birthTime: '24:00' },
    { lat: '51.5' },
  ])('refuse %j', (change) => {
    expect(birthDetailsSchema.isValidSync({ ...birth, ...change })).toBe(false);
  });
});
