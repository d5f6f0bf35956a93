import { matchLocale, wordingFor } from '@sonaluna/domain';
import type { Page } from 'playwright-core';

import { TRANSLATIONS } from '../../app/src/helpers/i18n/translations';
import type { AppOptions, BrowserStack } from './browser';
import { acceptTerms, shown, tap, writeDream } from './browserActions';
import { enlargeText } from './browserAudit';
import { fillBirthForm } from './browserBirth';

const WRITING = {
  en: [
    'London',
    'A lantern swung above the stairs. My sister Clara led me up to a room I had never seen before.',
  ],
  ru: [
    'Лондон',
    'Над лестницей качался фонарь. Моя сестра Клара повела меня в комнату, которой я раньше не видела.',
  ],
  zh: ['伦敦', '一盏灯笼在楼梯上摇晃。我的同学王芳带我走进一间从没见过的房间。'],
  es: [
    'Londres',
    'Un farol se mecía sobre la escalera. Mi hermana Clara me llevó a un cuarto que nunca había visto.',
  ],
  'pt-BR': [
    'Londres',
    'Uma lanterna balançava sobre a escada. Minha irmã Clara me levou a um quarto que eu nunca tinha visto.',
  ],
};

export type TourOptions = AppOptions & { locale: string; textScale?: number };

/** Uses the whole app as a new person would, and calls `visit` on each screen and state. */
export const tourApp = async (
  stack: BrowserStack,
  { textScale, ...options }: TourOptions,
  visit: (name: string, page: Page) => Promise<unknown>,
) => {
  const app = await stack.open({
    reducedMotion: 'reduce',
    // The week and the calendar read differently each day.
    beforeLoad: (page) => page.clock.setSystemTime('2027-01-07T09:41:00Z'),
    ...options,
  });
  const { page, email } = app;
  const locale = matchLocale([options.locale]);
  const words = TRANSLATIONS[locale];
  const { back, cancel, close } = words.common;
  const [place, dream] = WRITING[locale];
  if (textScale) await enlargeText(page, textScale);

  const stop = async (name: string, awaited?: string) => {
    if (awaited) await shown(page, awaited);
    await page.evaluate(
      'Promise.all(document.getAnimations().filter((a) => a.effect.getTiming().iterations === 1).map((a) => a.finished.catch(() => {})))',
    );
    await visit(name, page);
  };
  const taps = async (...names: string[]) => {
    for (const name of names) await tap(page, name);
  };
  const peek = async (name: string, way: string, out: string, awaited?: string) => {
    await tap(page, way);
    await stop(name, awaited);
    await page.getByRole('button', { name: out, exact: true }).last().click();
  };
  const openTab = (name: keyof typeof words.tabs) => tap(page, words.tabs[name], 'tab');

  await stop('welcome');
  await peek('privacy', words.legal.privacy.title, back);
  await acceptTerms(page, locale);
  await tap(page, words.birth.cast);
  await stop('birth-errors', words.validation.placeRequired);
  await fillBirthForm(page, { place, locale });
  await stop('birth');
  await tap(page, words.birth.cast);
  await stop('chart', words.chart.lists.placements);
  await peek('chart-sheet', wordingFor(locale).pointName('moon'), close, words.chart.sheet.house);
  await tap(page, words.chart.lists.aspects, 'tab');
  await page.getByText(words.chart.balance.title).scrollIntoViewIfNeeded();
  await stop('chart-aspects');
  await peek('chart-about', words.chart.about.title, close, words.chart.about.differs);
  await openTab('week');
  await stop('week', words.week.prompts);
  await openTab('calendar');
  await stop('calendar-locked', words.calendar.locked.headline);
  await openTab('book');
  await peek('chapter', words.book.writeFirst, back, words.book.next);
  await stop('book');

  await writeDream(page, dream, locale);
  await tap(page, words.dreams.interpret);
  await stop('paywall', words.premium.year.name);
  await tap(page, words.premium.signInFirst);
  await page.getByLabel(words.account.email).fill(email);
  await tap(page, words.account.sendCode);
  await stop('sign-in', words.account.resend);
  await page.getByLabel(words.account.code).fill(await stack.desk.latestCode(email));
  await taps(words.account.confirm, words.premium.buy, words.dreams.interpret);
  await page.getByText(words.premium.active).waitFor({ state: 'hidden' });
  await stop('dream', words.dreams.previewTitle);
  await tap(page, words.dreams.send);
  await stop('reading', words.dreams.meanings);
  await peek('answer', words.dreams.answer, words.notes.done, words.notes.done);
  await tap(page, back);
  await stop('dream-resting');

  await openTab('calendar');
  const nextReturn = Object.values(words.calendar.next).map((text) => text.replace(/{{.*}}/, '.*'));
  await tap(page, new RegExp(nextReturn.join('|')));
  await stop('calendar', words.calendar.return.chart);
  await peek('return-chart', words.calendar.return.chart, back, words.chart.wheel.hard);
  await peek(
    'month-picker',
    words.calendar.picker.open.replace(/{{.*}}/, ''),
    cancel,
    words.calendar.picker.title,
  );

  await openTab('book');
  await taps(words.book.writeRest, words.book.save);
  await shown(page, words.book.saved);
  await peek('library', words.book.library, back);
  await tap(page, words.profile.title);
  await stop('profile');
  await peek('notes', words.profile.notes, back);
  await tap(page, words.profile.dataHint);
  await stop('data', words.data.onDevice);
  await tap(page, back);
  await peek('deletion', words.profile.deleteAccount, cancel, words.profile.delete.title);
  return app;
};
