import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';

import { describeInBrowser, type AppOptions } from '../support/browser';
import { shown, swipe } from '../support/browserActions';
import { seriousViolations } from '../support/browserAudit';

const SOON = { timeout: 20_000 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const note = (page: Page, date: string) =>
  page.getByRole('textbox', { name: `Your note for ${date}` });

describeInBrowser('Calendar and Week', (stack) => {
  const open = (options: AppOptions = {}) =>
    stack.open({
      as: 'premium',
      locale: 'en-GB',
      beforeLoad: (page) => page.clock.setSystemTime('2027-01-25T20:00:00Z'),
      ...options,
    });

  const openCalendar = async (options?: AppOptions) => {
    const app = await open(options);
    await tab(app.page, 'Calendar').click();
    await button(app.page, /7 January\. Lunar return/).waitFor();
    return app;
  };

  describe('Calendar', () => {
    it('finds a return, opens its chart, and keeps a note through a restart without the API', async () => {
      const { page, errors, restart, setApiReachable } = await openCalendar();
      await button(page, 'Next lunar return in 9 days').click();
      await shown(page, 'Lunar return at 18:15 GMT');
      await button(page, 'See this return’s chart').click();
      await shown(page, 'The sky of 3 February 2027, cast for your birthplace, London.');
      await shown(page, '13°08′');
      await button(page, 'Back').click();
      await note(page, '3 February 2027').fill('A slow morning.');
      await button(page, /3 February\. Lunar return.* Note/).waitFor();

      await setApiReachable(false);
      await restart();
      await tab(page, 'Calendar').click();
      await button(page, 'Next month').click();
      await button(page, /3 February\. Lunar return.* Note/).click();
      await shown(page, 'Lunar return at 18:15 GMT');
      await expect
        .poll(() => note(page, '3 February 2027').inputValue(), SOON)
        .toBe('A slow morning.');
      expect(errors).toEqual([]);
    });

    it('shows the 14 returns of 2027, and offers them as a file', async () => {
      const { page } = await openCalendar();
      const downloading = page.waitForEvent('download');
      await button(page, 'Add to my calendar').click();
      const file = await readFile(await (await downloading).path(), 'utf8');
      expect(file.match(/SUMMARY:Lunar return/g)).toHaveLength(14);

      const days = [];
      for (let month = 0; month < 12; month++) {
        const name = new Date(2027, month).toLocaleString('en', { month: 'long' });
        const cells = button(page, `${name}. Lunar return`);
        await cells.first().waitFor();
        days.push((await cells.allTextContents()).join());
        await button(page, 'Next month').click();
      }
      expect(days.join(' ')).toBe('7 3 3,30 26 24 20 17 13 10 7 3 1,28');
    });

    it('keeps 1 March on 1 March in Los Angeles, and gives a return on both clocks', async () => {
      const { page, restart } = await openCalendar({ timezoneId: 'America/Los_Angeles' });
      const openFirstOfMarch = async () => {
        await button(page, 'Choose another month').click();
        await button(page, /^Mar$/).click();
        await button(page, /^Monday 1 March\. 1 major/).click();
      };
      await openFirstOfMarch();
      await note(page, '1 March 2027').fill('The first of March');
      await button(page, /^Monday 1 March.* Note/).waitFor();

      await restart();
      await tab(page, 'Calendar').click();
      await openFirstOfMarch();
      await heading(page, 'Monday 1 March').waitFor();
      await button(page, /^Saturn square your Moon Patience/).waitFor();
      await expect
        .poll(() => note(page, '1 March 2027').inputValue(), SOON)
        .toBe('The first of March');
      await button(page, /^Wednesday 3 March/).click();
      await shown(page, 'Lunar return at 01:16 GMT');
      await shown(page, '2 Mar, 17:16 on your device’s clock');
    });

    it('turns the month on a swipe, without choosing the day under the finger', async () => {
      const { page } = await openCalendar();
      await swipe(button(page, /^Saturday 16 January/), -1);
      await heading(page, 'Monday 1 February').waitFor();
      await swipe(button(page, /^Tuesday 9 February/), 1);
      await heading(page, 'Monday 25 January').waitFor();
      expect(await button(page, /Selected$/).textContent()).toBe('25');
    });

    it('keeps the eighth line of a note in view in the room that a keyboard leaves', async () => {
      const { page } = await openCalendar({ viewport: { width: 320, height: 568 } });
      const field = note(page, '25 January 2027');
      await field.click();
      await page.setViewportSize({ width: 320, height: 330 });
      await page.keyboard.type('1\n2\n3\n4\n5\n6\n7\n8');

      const { y, height } = await field.boundingBox();
      const lastLine = y + height - 24;
      expect(height).toBeGreaterThan(8 * 20);
      expect(lastLine).toBeGreaterThan((await heading(page, 'Calendar').boundingBox()).y + 44);
      expect(lastLine).toBeLessThan((await tab(page, 'Calendar').boundingBox()).y);
    });
  });

  describe('Week', () => {
    const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
      (weekday, index) => `${weekday} ${25 + index} January`,
    );

    const expectDay = async (page: Page, number: number) => {
      await page.getByRole('tab', { name: String(24 + number), selected: true }).waitFor();
      const left = async () => Math.round((await heading(page, DAYS[number - 1]).boundingBox()).x);
      await expect.poll(left, SOON).toBe(33);
    };

    const swipeThrough = async (page: Page, numbers: number[], direction: -1 | 1) => {
      for (const number of numbers) {
        await swipe(button(page, /orb/i).first(), direction);
        await expectDay(page, number);
      }
    };

    it('never jumps while a note saves and the week refreshes, and keeps the note on its day', async () => {
      const { page, errors, restart, setOffline } = await open({ as: 'guest' });
      const third = note(page, '27 January 2027');
      await swipeThrough(page, [2, 3], -1);
      await third.pressSequentially('First half');
      await shown(page, 'Saved');
      await setOffline(true);
      const refreshed = page.waitForResponse(/\/week\?/);
      await setOffline(false);
      await refreshed;
      await page.keyboard.type(', second half');
      await expectDay(page, 3);

      await swipeThrough(page, [4, 5, 6, 7, 7], -1);
      await swipeThrough(page, [6, 5, 4, 3], 1);
      expect(await page.locator('[aria-expanded=true]').count()).toBe(0);
      await restart();
      const texts = () =>
        page.locator('textarea').evaluateAll((all) => all.map(({ value }) => value));
      await expect.poll(texts, SOON).toEqual(['', '', 'First half, second half', '', '', '', '']);
      expect(errors).toEqual([]);
    });

    it('is full width and still swipes after a visit to the Chart tab', async () => {
      const { page } = await open({ as: 'guest' });
      await tab(page, 'Wed 27').click();
      await expectDay(page, 3);
      await tab(page, 'Chart').click();
      await shown(page, 'Placements');
      await tab(page, 'Week').click();
      await expectDay(page, 3);
      expect((await note(page, '27 January 2027').boundingBox()).width).toBe(390 - 2 * 34);
      await swipeThrough(page, [4], -1);
    });
  });

  it.each(['light', 'dark'] as const)(
    'has no serious fault of access in %s',
    async (colorScheme) => {
      const { page } = await open({ colorScheme });
      await button(page, /orb/i).first().click();
      expect(await seriousViolations(page)).toEqual([]);
      await tab(page, 'Calendar').click();
      for (const name of [/7 January\. Lunar return/, /^Tuesday 19 January/]) {
        await button(page, name).click();
        expect(await seriousViolations(page)).toEqual([]);
      }
    },
  );
});
