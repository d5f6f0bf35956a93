import { describe, expect, it } from 'vitest';

import { addMonths } from '../../../app/src/helpers/calendar/months';
import {
  eventsBetween,
  holdBack,
  onDate,
  setToday,
  startPremium,
  UNKNOWN_TIME,
} from './calendarApp';

const JANUARY = eventsBetween('2027-01-01', '2027-01-31');

const monthsAsked = (api) => api.sent('GET /calendar').map(({ from }) => from.slice(0, 7));

onDate('2027-01-25');

it.each([0, 2, 11])(
  'finds the 14 returns of 2027 when paging starts at month %i',
  async (first) => {
    const { calendar } = await startPremium();
    const returns = [];
    for (let step = 0; step < 12; step++) {
      const month = addMonths('2027-01', (first + step) % 12);
      await calendar.open(month);
      returns.push(...calendar.month(month).events.filter(({ kind }) => kind === 'lunarReturn'));
    }
    const dates = returns.map(({ date }) => date).sort();
    expect(dates).toHaveLength(14);
    expect(dates.filter((date) => /-(03|12)-/.test(date))).toEqual([
      '2027-03-03',
      '2027-03-30',
      '2027-12-01',
      '2027-12-28',
    ]);
  },
);

describe('fetching', () => {
  it('asks for the month first, then its neighbours, and for none twice', async () => {
    const { api, calendar } = await startPremium();
    await Promise.all([calendar.open('2027-01'), calendar.open('2027-01')]);
    await calendar.open('2027-02');
    expect(monthsAsked(api)).toEqual(['2027-01', '2027-02', '2026-12', '2027-03']);
  });

  it('stays within 1900 to 2100', async () => {
    const { api, calendar } = await startPremium();
    await Promise.all([calendar.open('1900-01'), calendar.open('2100-12')]);
    expect(monthsAsked(api).sort()).toEqual([
      '1900-01',
      '1900-02',
      '2027-01',
      '2027-02',
      '2100-11',
      '2100-12',
    ]);
  });

  it('asks for nothing without Premium', async () => {
    const { api, account, calendar } = await startPremium();
    await account.signOut();
    await calendar.open('2027-01');
    expect(monthsAsked(api)).toEqual([]);
  });

  it('ignores a reply that arrives after the birth details changed', async () => {
    const { api, calendar, profile, storage } = await startPremium();
    const replies = holdBack(api, 'GET /calendar');
    const opening = calendar.open('2027-01');
    await replies.asked();
    await profile.saveBirth({ ...profile.birth, birthDate: '1985-02-03' });
    api.recover();
    await calendar.open('2027-01');
    replies.release();
    await opening;

    const expected = {
      profileId: profile.id,
      events: eventsBetween('2027-01-01', '2027-01-31', profile.birth),
    };
    expect(calendar.month('2027-01')).toEqual(expected);
    expect(await storage.calendarMonth('2027-01').read()).toEqual(expected);
  });
});

describe('a stored month', () => {
  it.each([
    ['2027-01', UNKNOWN_TIME],
    ['1900-01', {}],
    ['2100-12', {}],
  ])('%s comes back whole after a restart offline', async (month, birth) => {
    const app = await startPremium(birth);
    await app.calendar.open(month);
    const { api, calendar, device } = await app.restart();
    device.setOnline(false);
    await calendar.open(month);
    expect(calendar.month(month).events).toEqual(
      eventsBetween(`${month}-01`, `${month}-31`, birth),
    );
    expect(api.calls).toEqual([]);
  });

  it('shows before the server answers, and is then corrected', async () => {
    const { api, calendar, profile, storage } = await startPremium();
    await storage
      .calendarMonth('2027-01')
      .write({ profileId: profile.id, events: JANUARY.slice(0, 2) });
    const replies = holdBack(api, 'GET /calendar');
    const opening = calendar.open('2027-01');
    await replies.asked();
    expect(calendar.month('2027-01').events).toHaveLength(2);
    replies.release();
    await opening;
    expect(calendar.month('2027-01').events).toEqual(JANUARY);
  });

  it('of another profile never shows', async () => {
    const { calendar, device, storage } = await startPremium();
    await storage.calendarMonth('2027-01').write({ profileId: 'another', events: JANUARY });
    device.setOnline(false);
    await calendar.open('2027-01');
    expect(calendar.month('2027-01').events).toBeUndefined();
  });

  it('is not needed on a device that can neither read nor write it', async () => {
    const { calendar, disk } = await startPremium();
    Object.assign(disk, { capacity: 0, isUnreadable: true });
    await calendar.open('2027-01');
    expect(calendar.month('2027-01').events).toEqual(JANUARY);
  });

  it('goes with the rest of the data, and is fetched again', async () => {
    const { calendar, data } = await startPremium();
    await calendar.open('2027-01');
    await data.clear();
    expect(calendar.month('2027-01')).toBeNull();
    await calendar.open('2027-01');
    expect(calendar.month('2027-01').events).toEqual(JANUARY);
  });
});

describe('returns', () => {
  it('knows the next one whichever month is open, and moves on with the date', async () => {
    const { calendar, device } = await startPremium();
    await calendar.open('2030-06');
    expect(calendar.nextReturn.date).toBe('2027-02-03');
    setToday('2027-02-04');
    device.checkDate();
    await calendar.open('2030-06');
    expect(calendar.nextReturn.date).toBe('2027-03-03');
  });

  it('knows the one before, and leaves no note out when its month is missing', async () => {
    const { calendar } = await startPremium();
    expect(calendar.returnBefore('2027-01-07')).toBe('2026-12-10');
    await Promise.all([calendar.open('2027-01'), calendar.open('2027-03')]);
    expect(calendar.returnBefore('2027-01-07')).toBe('2026-12-11');
    expect(calendar.returnBefore('2027-03-30')).toBe('2027-03-03');
  });
});
