import { beforeAll, expect, it } from 'vitest';

import { describeNextReturn } from '../../../app/src/helpers/calendar/nextReturn';
import { addDays } from '../../../app/src/helpers/utils/dates';

const TODAY = '2027-01-08';
const BuiltInRules = Intl.PluralRules;
let t;

beforeAll(async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { createI18n } = await import('../../../app/src/helpers/i18n');
  ({ t } = createI18n('ru'));
  return () => Object.assign(Intl, { PluralRules: BuiltInRules });
});

it.each([
  [1, '1 день', '1 важный транзит'],
  [2, '2 дня', '2 важных транзита'],
  [5, '5 дней', '5 важных транзитов'],
  [21, '21 день', '21 важный транзит'],
])('counts %i in Russian on an engine without Intl.PluralRules', (count, days, transits) => {
  expect(Intl.PluralRules).not.toBe(BuiltInRules);
  expect(describeNextReturn(t, { date: addDays(TODAY, count) }, TODAY)).toBe(
    `Лунное возвращение через ${days}`,
  );
  expect(t('calendar.spoken.major', { count })).toBe(transits);
  expect(t('calendar.stay.length', { count, orb: 1 })).toContain(` ${days}.`);
});
