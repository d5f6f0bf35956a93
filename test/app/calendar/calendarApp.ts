import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, vi } from 'vitest';

import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import { calendarEvents } from '../../../server/src/calendar/events';
import { castNatalChart } from '../../../server/src/charts/natalChart';
import { settleIn } from '../../support/appData';
import { buildStores } from '../../support/storageApp';
import { MemoryDisk } from '../../support/storageDisk';

export const UNKNOWN_TIME = { timeUnknown: true, birthTime: undefined };

export const eventsBetween = (from: string, to: string, birth = {}) =>
  calendarEvents({ ...SAMPLE_PROFILE, ...birth }, { from, to, locale: 'en', ongoing: true });

export const setToday = (date: string) => void vi.setSystemTime(`${date}T12:00`);

export const onDate = (date: string) => {
  beforeEach(() => setToday(date));
  afterEach(() => void vi.useRealTimers());
};

/** The real stores of a Premium user born in London on 14 May 1990 at 09:30. */
export const startPremium = async (birth = {}) => {
  const disk = new MemoryDisk();
  const secrets = new MemoryDisk();
  const profile = { ...SAMPLE_PROFILE, ...birth };
  const build = () => {
    const app = buildStores(disk, { secrets });
    app.api.state.profile = profile;
    app.api.grantPremium();
    return app;
  };
  const restart = async () => {
    const app = build();
    await app.stores.open();
    return { ...app, ...app.stores, restart };
  };

  const { api, storage } = build();
  await storage.open();
  await settleIn(storage, {
    profile,
    chart: castNatalChart(profile, new Date()),
    locale: 'en',
    session: { token: randomUUID(), user: api.state.user },
  });
  return restart();
};

/** Answers at once for the profile of the moment, and delivers the answers on `release`. */
export const holdBack = (api, route) => {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  api.answer(route, (input, usual) => {
    const reply = usual(input);
    return released.then(() => reply);
  });
  return {
    asked: () => vi.waitUntil(() => api.sent(route).length > 0),
    release: () => release(),
  };
};
