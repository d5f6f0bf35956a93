import type { Locale } from '@sonaluna/domain';
import type { Locator, Page } from 'playwright-core';

import { TRANSLATIONS } from '../../app/src/helpers/i18n/translations';

type Role = Parameters<Page['getByRole']>[0];

export const control = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name }).first();

export const tap = (page: Page, name: string | RegExp, role?: Role) =>
  control(page, name, role).click();

/** Waits for a text to show, and gives the whole of it. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().innerText();

/** Drags `target` over half the screen and rests, so that speed plays no part. Left is -1. */
export const swipe = async (target: Locator, direction: -1 | 1) => {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const start = x + width / 2 - (direction * width) / 3;
  await mouse.move(start, y + height / 2);
  await mouse.down();
  await mouse.move(start + direction * 270, y + height / 2, { steps: 12 });
  await target.page().waitForTimeout(200);
  await mouse.up();
};

export const acceptTerms = async (page: Page, locale: Locale = 'en') => {
  await tap(page, TRANSLATIONS[locale].welcome.accept, 'checkbox');
  await tap(page, TRANSLATIONS[locale].common.continue);
};

export const writeDream = async (page: Page, text: string, locale: Locale = 'en') => {
  const { tabs, dreams } = TRANSLATIONS[locale];
  await tap(page, tabs.dreams, 'tab');
  await page.getByLabel(dreams.question).fill(text);
  await tap(page, dreams.feelingQuestion);
  await tap(page, dreams.feelings.calm, 'radio');
};

export const sendDream = async (page: Page, locale: Locale = 'en') => {
  const { dreams } = TRANSLATIONS[locale];
  await tap(page, dreams.interpret);
  await tap(page, dreams.send);
  await shown(page, dreams.meanings);
};
