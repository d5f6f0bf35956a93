import { describe, expect, it } from 'vitest';

import exactTransits from '../../reference/exact-transits.json';
import lunarReturns from '../../reference/lunar-returns.json';
import { ARCSECOND, bornAt, nameOf, secondsApart } from '../sky/cases';
import { serverForFile } from '../sky/testServer';

const member = await (await serverForFile()).premium();

const eventsOf = async ({ birthUtc, from, to }) => {
  await member.post('/chart', bornAt(birthUtc)).expect(200);
  return (await member.get('/calendar', { from, to }).expect(200)).body;
};

/** The same aspect, within 60 s or 45″ of the body's motion. */
const isSameHit = (event, hit) =>
  nameOf(event) === nameOf(hit) &&
  secondsApart(event.utc, hit.utc) <= Math.max(60, (45 * ARCSECOND * 86_400) / Math.abs(hit.speed));

describe('GET /calendar against Swiss Ephemeris', () => {
  it.each(lunarReturns)('times each lunar return of $birthUtc within 30 s', async (person) => {
    const returns = (await eventsOf(person)).filter(({ kind }) => kind === 'lunarReturn');
    expect(returns).toHaveLength(person.returns.length);
    const errors = returns.map(({ utc }, index) => secondsApart(utc, person.returns[index]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(30);
  });

  it.each(exactTransits)('finds each exact transit of $birthUtc, and no other', async (person) => {
    const exact = (await eventsOf(person)).filter(({ orb }) => orb === 0);
    const missing = person.hits.filter((hit) => !exact.some((event) => isSameHit(event, hit)));
    expect(missing).toEqual([]);
    expect(exact).toHaveLength(person.hits.length);
  });
});
