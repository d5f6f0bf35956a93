import { expect, it } from 'vitest';

import { describeInBrowser } from '../support/browser';
import {
  acceptTerms,
  control,
  sendDream,
  shown,
  swipe,
  tap,
  writeDream,
} from '../support/browserActions';
import { castFirstChart } from '../support/browserBirth';

const DREAM =
  'A lantern swung above the stairs. My sister Clara led me up to a room I had never seen.';
const IMAGE = /^A lantern swung above the stairs$/;
const DISCLAIMER = /predicts nothing/;

describeInBrowser(
  'acceptance',
  (stack) => {
    it('the whole journey: from a fresh install to a reading that outlasts a restart', async () => {
      const { page, email, errors, failedRequests, restart } = await stack.open({
        locale: 'es-419',
      });
      await tap(page, 'Idioma: Español');
      await tap(page, 'English', 'radio');
      await acceptTerms(page);
      await castFirstChart(page);
      await writeDream(page, DREAM);
      await tap(page, 'Interpret my dream');
      await tap(page, 'Sign in to buy');
      await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
      await tap(page, 'Send code');
      await shown(page, email);
      await page
        .getByLabel('Code')
        .fill((await stack.desk.latestCode(email)).replace(/^.../, '$& '));
      await tap(page, 'Confirm');
      await tap(page, 'Buy Premium');
      await tap(page, 'Interpret my dream');
      expect(await shown(page, '[person]')).not.toContain('Clara');
      await tap(page, 'Send and interpret');
      await shown(page, 'Possible meanings');

      await restart();
      await tap(page, 'Dreams', 'tab');
      await tap(page, 'Open the reading');
      expect(await shown(page, /My sister Clara/)).toBe(DREAM);
      await tap(page, /Moon in Capricorn/);
      expect(await page.getByRole('dialog').innerText()).toContain('13°08′');
      expect([...errors, ...failedRequests]).toEqual([]);
    });

    it('1. a fresh install shows a wheel with 10 bodies and 12 houses', async () => {
      const { page } = await stack.open();
      await acceptTerms(page);
      await castFirstChart(page);
      expect(await page.getByTestId(/^wheel-body-/).count()).toBe(10);
      expect(await page.getByTestId(/^wheel-house-/).count()).toBe(12);
    });

    it('2. an unknown birth time hides the houses and the house column', async () => {
      const { page } = await stack.open();
      await acceptTerms(page);
      await castFirstChart(page, { time: null });
      expect(await page.getByTestId(/^wheel-house-/).count()).toBe(0);
      expect(await page.getByText(/House \d|^Houses$/).count()).toBe(0);
    });

    it('3. a guest gets chapter 1, and later chapters show a sign-in lock', async () => {
      const { page } = await stack.open({ as: 'guest' });
      await tap(page, 'Book', 'tab');
      await tap(page, 'Write chapter 1');
      await shown(page, 'No AI is connected');
      await shown(page, DISCLAIMER);
      await tap(page, 'Back');
      await expect
        .poll(() => page.getByRole('button', { name: 'Sign in to unlock' }).count())
        .toBe(7);
    });

    it('4. a fourth chapter 1 in a day shows the limit and its reset time', async () => {
      const { page } = await stack.open({ as: 'guest' });
      await tap(page, 'Book', 'tab');
      for (let written = 0; written < 3; written += 1) {
        await tap(page, 'Write chapter 1');
        await shown(page, 'Next chapter');
        for (const step of ['Back', 'Start again', 'Discard and start again'])
          await tap(page, step);
      }
      await tap(page, 'Write chapter 1');
      expect(await shown(page, 'daily limit')).toMatch(/resets (today|tomorrow) at \d+:\d\d/);
    });

    it('5. chapter 2 asks an unverified Premium user to verify', async () => {
      const { page, email } = await stack.open({ as: 'premium' });
      await stack.desk.setAccount({ email, verified: false });
      await tap(page, 'Book', 'tab');
      await tap(page, 'Emotions');
      await control(page, 'Verify email', 'heading').waitFor();
      await tap(page, 'Send code');
      await page.getByLabel('Code').waitFor();
      await page.getByLabel('Code').fill(await stack.desk.latestCode(email));
      await tap(page, 'Confirm');
      await shown(page, 'Next chapter');
      expect(await control(page, 'Chapter 2', 'heading').isVisible()).toBe(true);
    });

    it('6. a free user’s dream opens the Paywall', async () => {
      const { page } = await stack.open({ as: 'free' });
      await writeDream(page, DREAM);
      await tap(page, 'Interpret my dream');
      await expect
        .poll(() => control(page, 'Buy Premium').isEnabled(), { timeout: 20_000 })
        .toBe(true);
    });

    it('7. a dream gets a reading, and a second submit the countdown and the same result', async () => {
      const { page } = await stack.open({ as: 'premium' });
      await writeDream(page, DREAM);
      await sendDream(page);
      await shown(page, IMAGE);
      await shown(page, DISCLAIMER);
      expect(
        await page.getByRole('button', { name: / in \w+ · \d+\w\w house/ }).count(),
      ).toBeGreaterThanOrEqual(2);
      expect(
        await page.getByRole('button', { name: 'Answer in a note' }).count(),
      ).toBeGreaterThanOrEqual(2);

      await tap(page, 'Back');
      await writeDream(page, 'A whale was singing under the frozen harbour.');
      await tap(page, 'Interpret my dream');
      await shown(page, 'Possible meanings');
      await shown(page, IMAGE);
      expect(await shown(page, 'Next reading in')).toMatch(/23:5\d:\d\d|24:00:00/);
    });

    it('8. the server’s log shows an email address removed', async () => {
      const { page } = await stack.open({ as: 'premium' });
      await writeDream(page, 'A heron kept writing to secret.heron@example.org from my kitchen.');
      await sendDream(page);
      await expect.poll(stack.log).toContain('A heron kept writing to [email] from my kitchen.');
      expect(stack.log()).toContain('"removed":{"email":1}');
      expect(stack.log()).not.toContain('secret.heron');
    });

    it('9. the week has 7 dated cards, and a note on day 3 outlasts a restart', async () => {
      const { page, restart } = await stack.open({ as: 'guest' });
      const note = page.getByRole('textbox', { name: /^Your note for/ });
      const dateOnShow = () => note.getAttribute('aria-label');
      const dates = [await dateOnShow()];
      for (let swipes = 1; swipes <= 7; swipes += 1) {
        if (swipes === 3) await note.fill('The third day');
        await swipe(control(page, /orb/i), -1);
        if (swipes < 7) await expect.poll(dateOnShow, { timeout: 20_000 }).not.toBe(dates.at(-1));
        dates.push(await dateOnShow());
      }
      expect(new Set(dates).size).toBe(7);

      await restart();
      await control(page, 'Days of your week', 'tablist').getByRole('tab').nth(2).click();
      await expect.poll(() => note.inputValue(), { timeout: 20_000 }).toBe('The third day');
      expect(await dateOnShow()).toBe(dates[2]);
    });

    it('10. in airplane mode Dreams cannot submit, says why, and shows the cached result', async () => {
      const { page, setOffline, restart } = await stack.open({ as: 'premium' });
      await writeDream(page, DREAM);
      await sendDream(page);
      await restart();
      await setOffline(true);
      await tap(page, 'Dreams', 'tab');
      await shown(page, 'Needs connection');
      await shown(page, IMAGE);
      expect(await control(page, 'Interpret my dream').isDisabled()).toBe(true);
    });

    it('11. a saved book opens offline without generating', async () => {
      const { page, setOffline, restart, failedRequests } = await stack.open({ as: 'premium' });
      await tap(page, 'Book', 'tab');
      for (const step of ['Write chapter 1', 'Back', 'Write the rest', 'Save to library'])
        await tap(page, step);
      await shown(page, 'saved in your library');
      await restart();
      await setOffline(true);
      await tap(page, 'Book', 'tab');
      for (const step of [/^Library/, '· English', 'Life themes']) await tap(page, step);
      await shown(page, 'No AI is connected');
      expect(failedRequests.join()).not.toContain('/books/chapter');
    });

    it('12. in Spanish the labels change and the next generation is Spanish', async () => {
      const { page } = await stack.open({ as: 'guest' });
      await tap(page, 'Profile');
      await tap(page, 'Language');
      await tap(page, 'Español', 'radio');
      await tap(page, 'Atrás');
      for (const tab of ['Semana', 'Sueños', 'Carta', 'Calendario', 'Libro'])
        await tap(page, tab, 'tab');
      await tap(page, 'Escribir el capítulo 1');
      await shown(page, 'Sol en Tauro');
      expect(await page.locator('#root').innerText()).not.toMatch(/\b(the|your|and)\b/i);
    });
  },
  { LOG_LEVEL: 'debug' },
);
