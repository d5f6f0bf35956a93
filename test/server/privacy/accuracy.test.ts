import { describe, expect, it } from 'vitest';

import { filterDream } from '../../../server/src/privacy';
import { score } from '../../reference/score-redaction.mjs';
import { FIXTURES, readCases, REFERENCE } from './cases';

const scoreFile = (file: string) =>
  score(readCases(file), (text, locale) => filterDream({ text, locale }).text);
const share = ({ hit, of }) => hit / of;

describe('the labelled dreams', () => {
  it('has no miss on the reference', async () => {
    const { misses, names } = await scoreFile(REFERENCE);
    expect(misses).toEqual([]);
    expect(names.of).toBe(96);
  });

  it.each(FIXTURES)('meets every target on %s', async (file) => {
    const result = await scoreFile(file);
    expect(share(result.names)).toBeGreaterThanOrEqual(0.9);
    expect(Math.min(...Object.values(result.namesByLocale).map(share))).toBeGreaterThanOrEqual(0.8);
    expect(share(result.contacts)).toBe(1);
    expect(share(result.addressesAndIds)).toBeGreaterThanOrEqual(0.85);
    expect(share(result.imagery)).toBeGreaterThanOrEqual(0.97);
  });
});
