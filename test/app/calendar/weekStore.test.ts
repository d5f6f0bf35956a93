import { expect, it } from 'vitest';

import { holdBack, onDate, setToday, startPremium } from './calendarApp';

onDate('2027-01-07');

it('keeps the very same cards through a refresh that brings nothing new', async () => {
  const { week } = await startPremium();
  await week.refresh();
  const { days } = week;
  await week.refresh();
  expect(days).toHaveLength(7);
  expect(week.days).toBe(days);
});

it('ignores yesterday’s week when it arrives after today’s', async () => {
  const { api, device, week } = await startPremium();
  const reply = holdBack(api, 'GET /week');
  const late = week.refresh();
  await reply.asked();
  api.recover();
  setToday('2027-01-08');
  device.checkDate();
  await week.refresh();
  reply.release();
  await late;
  expect(week.days[0].date).toBe('2027-01-08');
});

it('ignores a week that arrives after the birth details changed', async () => {
  const { api, profile, storage, week } = await startPremium();
  const reply = holdBack(api, 'GET /week');
  const late = week.refresh();
  await reply.asked();
  await profile.saveBirth({ ...profile.birth, birthDate: '1985-02-03' });
  reply.release();
  await late;
  expect(week.days).toBeUndefined();
  expect(await storage.week.read()).toBeNull();
});

it('never shows the stored week of another profile', async () => {
  const app = await startPremium();
  await app.week.refresh();
  await app.storage.week.write({ profileId: 'another', days: app.week.days });
  expect((await app.restart()).week.days).toBeUndefined();
});
