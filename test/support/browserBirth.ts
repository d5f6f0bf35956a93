import type { Locale } from '@sonaluna/domain';
import type { Page } from 'playwright-core';

import { TRANSLATIONS } from '../../app/src/helpers/i18n/translations';

type TypedBirth = {
  date?: string;
  /** With null the time is marked as unknown. */
  time?: string | null;
  /** What to search for. */
  place?: string;
  /** The row to choose, named "Portland, Maine, United States". By default the first of that name. */
  result?: string | RegExp;
  locale?: Locale;
};

/** Fills the open Birth Details form, by default with London, 1990-05-14 09:30. */
export const fillBirthForm = async (page: Page, birth: TypedBirth = {}) => {
  const { date = '1990-05-14', time = '09:30', place = 'London', locale = 'en' } = birth;
  const words = TRANSLATIONS[locale].birth;

  await page.getByLabel(words.date.label, { exact: true }).fill(date);
  const unknown = page.getByRole('checkbox', { name: words.time.unknown });
  if ((await unknown.isChecked()) !== (time === null)) await unknown.click();
  if (time !== null) await page.getByLabel(words.time.label, { exact: true }).fill(time);
  await page.getByLabel(words.place.label, { exact: true }).fill(place);
  await page
    .getByRole('button', { name: birth.result ?? `${place}, ` })
    .first()
    .click();
};

/** On a first run: fills the form, submits it and waits for the wheel. */
export const castFirstChart = async (page: Page, birth: TypedBirth = {}) => {
  await fillBirthForm(page, birth);
  await page.getByRole('button', { name: TRANSLATIONS[birth.locale ?? 'en'].birth.cast }).click();
  await page.getByTestId('wheel-body-sun').waitFor();
};
