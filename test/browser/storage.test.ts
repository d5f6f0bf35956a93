import { readFile } from 'node:fs/promises';

import { wordingFor } from '@sonaluna/domain';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';

import formatOne from '../fixtures/storage/format-1.json';
import { describeInBrowser } from '../support/browser';
import { sampleNote } from '../support/storageSamples';

const WELL_USED = { localStorage: formatOne, locale: 'en-GB' };
const FIVE_LANGUAGES = 'Moon 🌙 Луна 月亮 ¿Soñé? Coração 👩‍👩‍👧';

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

const editor = (page: Page) => page.getByRole('dialog').getByRole('textbox');

const openNote = async (page: Page, date = 'January 2027, 7 Thu') => {
  await tap(page, 'Profile');
  await tap(page, /^Notes/);
  await tap(page, new RegExp(`^${date}:`));
  await page.getByRole('button', { name: 'Delete this note' }).waitFor();
};

const openData = async (page: Page) => {
  await tap(page, 'Profile');
  await tap(page, /^Your data/);
};

const exportBackup = async (page: Page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^Export a backup/),
  ]);
  return readFile(await download.path());
};

const chooseBackup = async (page: Page, buffer: Buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /^Restore from a backup/),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
};

const storedWriting = async (page: Page) => {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return Object.fromEntries(
    entries
      .filter(([key]) => /:(note|book|reading)/.test(key))
      .map(([key, raw]) => [key, JSON.parse(raw)]),
  );
};

describeInBrowser('what the device keeps', (stack) => {
  it('shows the chart, the reading and the notes while the API never answers', async () => {
    const { page, errors } = await stack.open({
      ...WELL_USED,
      beforeLoad: (opening) =>
        opening.route('**', (route) =>
          route.request().headers()['x-device-id'] ? undefined : route.fallback(),
        ),
    });

    await page.getByRole('tab', { name: 'Chart' }).click();
    await tap(page, /^Moon.*Capricorn/);
    await page.getByText(wordingFor('en').placementText('moon', 'capricorn')).waitFor();
    await tap(page, 'Close');

    await page.getByRole('tab', { name: 'Dreams' }).click();
    await page.getByText('Open the reading').click();
    await page.getByText('The climb may echo how you find your calm.').waitFor();

    await openNote(page);
    expect(await editor(page).inputValue()).toBe('Slow morning. I’d like more of these.');
    expect(errors).toEqual([]);
  });

  it('saves the last letters when the app is closed in mid-sentence', async () => {
    const { page, restart } = await stack.open({
      ...WELL_USED,
      beforeLoad: (opening) => opening.clock.install(),
    });
    await openNote(page);
    await page.clock.pauseAt(Date.now() + 60_000);
    await editor(page).fill('Closed before the timer');
    await page.goto('about:blank');
    await page.clock.resume();

    await restart();
    await openNote(page);
    expect(await editor(page).inputValue()).toBe('Closed before the timer');
  });

  it('does not interrupt pinyin while it saves', async () => {
    const { page } = await stack.open({ as: 'guest', locale: 'zh-CN' });
    const keyboard = await page.context().newCDPSession(page);
    await tap(page, '我的');
    await tap(page, /^笔记/);
    await tap(page, '写今天的笔记');
    await editor(page).click();

    for (const text of ['yue', "yue'liang"]) {
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      await expect
        .poll(async () => JSON.stringify(await storedWriting(page)), { timeout: 15_000 })
        .toContain(`"${text}"`);
    }
    await keyboard.send('Input.insertText', { text: '月亮' });
    expect(await editor(page).inputValue()).toBe('月亮');
  });

  it('gives back the same writing after export, clear and restore, and only once', async () => {
    const { page, restart, errors } = await stack.open(WELL_USED);
    await openNote(page);
    await editor(page).fill(FIVE_LANGUAGES);
    await tap(page, 'Done');
    await restart();
    const before = await storedWriting(page);
    expect(before['sonaluna:note:2027-01-07'].data.text).toBe(FIVE_LANGUAGES);

    await openData(page);
    const backup = await exportBackup(page);
    await tap(page, 'Clear local data');
    await tap(page, 'Clear for good');
    await page.getByText('0 notes', { exact: true }).waitFor();
    expect(await storedWriting(page)).toEqual({});

    await chooseBackup(page, backup);
    await tap(page, 'Restore');
    await page.getByText('Your backup is restored.').waitFor();
    expect(await storedWriting(page)).toEqual(before);

    await chooseBackup(page, backup);
    await page.getByText('Everything in this backup is already on this device.').waitFor();
    expect(errors).toEqual([]);
  });

  it('moves to a new phone from the first screen, without a network', async () => {
    const old = await stack.open(WELL_USED);
    await openData(old.page);
    const backup = await exportBackup(old.page);

    const { page, setOffline } = await stack.open({ locale: 'en-GB' });
    await setOffline(true);
    await chooseBackup(page, backup.subarray(0, 900));
    await page.getByText(/This file is cut off/).waitFor();
    await tap(page, 'Close');
    await chooseBackup(page, backup);
    await page.getByText('Birth details and chart').waitFor();
    await tap(page, 'Restore');
    await page.getByRole('checkbox').click();
    await tap(page, 'Continue');

    await openNote(page, 'December 2026, 21 Mon');
    expect(await editor(page).inputValue()).toBe('Shortest day. Lit every candle we own 🕯️🌙');
  });

  it('lists the notes since the last lunar return, and then all of them', async () => {
    const { page } = await stack.open({
      as: 'premium',
      seed: ({ notes }) =>
        notes.writeAll([
          sampleNote('2026-12-25', 'This cycle'),
          sampleNote('2026-11-25', 'The one before'),
        ]),
      beforeLoad: (opening) => opening.clock.setSystemTime('2027-01-07T09:00:00Z'),
    });
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await tap(page, 'Notes since the last return');
    await page.getByText('This cycle').waitFor();
    expect(await page.getByText('The one before').count()).toBe(0);

    await tap(page, 'Show all notes');
    await page.getByText('The one before').waitFor();
  });

  it('puts the caret under a question that is added to the day’s note', async () => {
    const { page } = await stack.open(WELL_USED);
    await page.getByRole('tab', { name: 'Dreams' }).click();
    await page.getByText('Open the reading').click();
    await tap(page, /^Answer in a note/);
    await page.locator('textarea:focus').waitFor();
    await page.keyboard.type('A garden.');

    expect(await editor(page).inputValue()).toMatch(
      /obvious question\.\n\nWhat would you like to make room for\?\nA garden\.$/,
    );
  });
});
