import { BODIES, wordingFor } from '@sonaluna/domain';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';

import { describeInBrowser, type AppOptions } from '../support/browser';
import { seriousViolations } from '../support/browserAudit';
import { castFirstChart, fillBirthForm } from '../support/browserBirth';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, hasTouch: true };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const eventually = <T>(read: () => Promise<T>) => expect.poll(read, { timeout: 15_000 });
const glyph = (page: Page, body: string) => page.getByTestId(`wheel-body-${body}`);

const tapGlyph = async (page: Page, body: string) => {
  // Brings the wheel into view.
  await page.getByRole('img', { name: /^Chart wheel/ }).tap({ trial: true });
  const { x, y, width, height } = await glyph(page, body).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
};

describeInBrowser('birth details and the chart', (stack) => {
  const openForm = (options?: AppOptions) =>
    stack.open({
      seed: (storage, { termsAcceptedAt }) =>
        storage.settings.write({ locale: 'en', termsAcceptedAt }),
      ...options,
    });

  const openChart = async (options?: AppOptions) => {
    const app = await stack.open({ as: 'guest', ...options });
    await app.page.getByRole('tab', { name: 'Chart' }).click();
    return app;
  };

  it.each([
    ['Asia/Tokyo', '2026-03-01T00:30:00+09:00'],
    ['America/Los_Angeles', '2026-03-01T23:30:00-08:00'],
  ])('a phone in %s casts 10 bodies and 12 houses for the date typed', async (timezoneId, now) => {
    const { page, errors } = await openForm({
      timezoneId,
      beforeLoad: ({ clock }) => clock.setSystemTime(now),
    });
    const [request] = await Promise.all([page.waitForRequest('**/chart'), castFirstChart(page)]);
    expect(request.postDataJSON()).toMatchObject({ birthDate: '1990-05-14', birthTime: '09:30' });
    await page.getByText('May 14, 1990, 9:30 AM (UTC+1) · London').waitFor();
    expect(await page.getByTestId(/^wheel-body-/).count()).toBe(10);
    expect(await page.getByTestId(/^wheel-house-/).count()).toBe(12);
    expect(errors).toEqual([]);
  });

  it('an unknown time leaves out the houses and their column', async () => {
    const { page } = await openForm();
    await page.getByLabel('Time of birth').fill('09:30');
    await page.getByLabel('Time of birth').clear();
    await castFirstChart(page, { time: null });
    expect(await page.getByTestId(/^wheel-house-/).count()).toBe(0);
    expect(await page.getByText(/house|Rising/i).count()).toBe(0);
  });

  it('refuses 30 February and a future date, and keeps what was typed', async () => {
    const { page } = await openForm();
    const date = page.getByLabel('Date of birth');
    await fillBirthForm(page, { date: '2099-01-01', place: 'Portland', result: /Maine/ });
    await button(page, 'Create my chart').click();
    await page.getByText('This date is still in the future.').waitFor();

    await date.pressSequentially('02301990');
    await button(page, 'Create my chart').click();
    await page.getByText('Choose a valid date of birth.').waitFor();

    await date.pressSequentially('0228');
    const [request] = await Promise.all([
      page.waitForRequest('**/chart'),
      button(page, 'Create my chart').click(),
    ]);
    expect(request.postDataJSON()).toMatchObject({
      birthDate: '1990-02-28',
      birthTime: '09:30',
      tz: 'America/New_York',
      lat: expect.closeTo(43.7, 1),
    });
  });

  it.each(['1962-02-04', '1962-02-05'])(
    '%s has ten clear glyphs at 320 points',
    async (birthDate) => {
      const { page } = await openChart({
        ...SMALL_PHONE,
        // A smooth scroll could move a glyph between its measuring and the tap.
        reducedMotion: 'reduce',
        birth: { birthDate, birthTime: '00:10' },
      });
      const boxes = await Promise.all(
        BODIES.map((body) =>
          glyph(page, body).evaluate((path) => path.getBoundingClientRect().toJSON()),
        ),
      );
      const overlaps = boxes.flatMap((a, index) =>
        boxes
          .slice(index + 1)
          .filter(
            (b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
          ),
      );
      expect(overlaps).toEqual([]);
      expect(Math.min(...boxes.map(({ height }) => height))).toBeGreaterThan(10);

      for (const body of BODIES) {
        await tapGlyph(page, body);
        await page
          .getByRole('dialog', { name: `${wordingFor('en').pointName(body)} in` })
          .waitFor();
      }
    },
  );

  it('a row lights its aspects above the sheet, and closing returns to the row', async () => {
    const { page, errors } = await openChart();
    const row = button(page, /^Pluto, Scorpio/);
    const lit = page.locator('[data-testid^="wheel-aspect-"][opacity="1"]');
    await row.scrollIntoViewIfNeeded();
    const before = await row.boundingBox();
    await row.click();

    const sheet = page.getByRole('dialog', { name: 'Pluto in Scorpio' });
    await button(page, 'Close').click({ trial: true });
    const wheel = page.getByRole('img', { name: /^Chart wheel/ });
    await eventually(async () => (await wheel.boundingBox()).y).toBeGreaterThan(60);
    const { y, height } = await wheel.boundingBox();
    expect((await sheet.boundingBox()).y).toBeGreaterThan(y + height);
    expect(await lit.count()).toBe(await page.getByTestId(/^wheel-aspect-.*pluto/).count());

    await page.keyboard.press('Escape');
    await sheet.waitFor({ state: 'detached' });
    await eventually(() => row.boundingBox()).toEqual(before);
    expect(await row.evaluate((element) => element.matches(':focus'))).toBe(true);
    expect(await lit.count()).toBe(0);
    expect(errors).toEqual([]);
  });

  it('a sheet closes with its screen, and with a tap outside it', async () => {
    const { page } = await openChart({ reducedMotion: 'reduce' });
    const sheets = () => page.getByRole('dialog').count();
    await button(page, 'Rising: Cancer').click();
    await eventually(sheets).toBe(1);
    await button(page, 'Profile').click();
    await eventually(sheets).toBe(0);

    await button(page, 'Back').click();
    await button(page, 'About this chart').click();
    await button(page, 'Close').click({ trial: true });
    await page.mouse.click(100, 20);
    await eventually(sheets).toBe(0);
  });

  it.each(['light', 'dark'] as const)(
    'has no serious accessibility fault in %s',
    async (colorScheme) => {
      const { page } = await openChart({ colorScheme });
      for (const name of ['Houses', 'Aspects', 'Placements']) {
        await page.getByRole('tab', { name }).click();
        await eventually(() => seriousViolations(page)).toEqual([]);
      }
      for (const name of ['Moon: Capricorn', 'About this chart']) {
        await button(page, name).click();
        await button(page, 'Close').click({ trial: true });
        expect(await seriousViolations(page)).toEqual([]);
        await button(page, 'Close').click();
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }
      await button(page, 'Edit birth details').click();
      await button(page, 'Correct the UTC offset').click();
      await page.getByLabel('Place of birth').fill('Paris');
      await button(page, /^Paris.*France/)
        .first()
        .waitFor();
      expect(await seriousViolations(page)).toEqual([]);
    },
  );
});
