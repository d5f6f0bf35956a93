import { afterEach, describe, expect, it, vi } from 'vitest';

import { startStores, wellUsedDisk } from '../../support/storageApp';

const DATE = '2027-03-01';

const openDay = async () => {
  const app = await startStores();
  const day = app.stores.notes.day(DATE);
  await day.open();
  const afterRestart = async () => (await startStores(app.disk)).storage.notes.read(DATE);
  return { ...app, notes: app.stores.notes, day, afterRestart };
};

afterEach(() => vi.useRealTimers());

describe('a note', () => {
  it('is saved during steady typing, without a write for each key', async () => {
    const { day, disk, afterRestart } = await openDay();
    vi.useFakeTimers();
    disk.writes = 0;
    for (let keys = 1; keys <= 20; keys += 1) {
      day.edit('a'.repeat(keys));
      await vi.advanceTimersByTimeAsync(100);
    }
    expect(disk.writes).toBe(5);
    expect((await afterRestart()).text).toHaveLength(20);
  });

  it('is written once when the field, the screen and the app are left together', async () => {
    const { day, notes, disk } = await openDay();
    disk.calls = [];
    day.edit('Leaving');
    await Promise.all([day.save(), notes.leave(DATE), notes.flush()]);
    expect(disk.calls).toEqual(['setItem']);
  });

  it('keeps what is typed while an earlier save, or a reload, is under way', async () => {
    const { day, notes, afterRestart } = await openDay();
    day.edit('ni');
    const busy = Promise.all([day.save(), notes.load()]);
    day.edit("ni'hao ");
    await busy;
    expect(day.text).toBe("ni'hao ");

    await notes.flush();
    expect((await afterRestart()).text).toBe("ni'hao ");
  });

  it('lands only on its own date', async () => {
    const { day, notes, storage, writeNote } = await openDay();
    day.edit('Monday');
    await writeNote('2027-03-05', 'Friday');
    day.edit('Monday, and more');
    await notes.flush();
    expect(await storage.notes.readAll()).toMatchObject([
      { date: DATE, text: 'Monday, and more' },
      { date: '2027-03-05', text: 'Friday' },
    ]);
  });

  it('is one for Week and Calendar, with the source that wrote it last', async () => {
    const { day, afterRestart } = await openDay();
    day.edit('From the calendar', 'calendar');
    await day.save();
    const { id } = day.stored;
    day.edit('From the week', 'week');
    day.edit('From the list');
    await day.save();
    expect(await afterRestart()).toMatchObject({ id, source: 'week', text: 'From the list' });
  });

  it('takes no typing before it has been read', async () => {
    const { stores, readNote } = await startStores(wellUsedDisk());
    stores.notes.day('2027-01-07').edit('S');
    await stores.notes.flush();
    expect(await readNote('2027-01-07')).toMatch(/^Slow morning/);
  });

  it('marks its date, and goes when only space is left in it', async () => {
    const { day, notes, writeNote, afterRestart } = await openDay();
    await notes.dates.open();
    await writeNote(DATE, 'Here');
    expect(notes.hasNote(DATE)).toBe(true);

    await writeNote(DATE, ' \n');
    expect([notes.hasNote(DATE), await afterRestart(), day.text]).toEqual([false, null, ' \n']);
  });

  it('stays when deleting it fails', async () => {
    const { day, notes, disk, writeNote, afterRestart } = await openDay();
    await writeNote(DATE, 'Keep');
    disk.isUnwritable = true;
    expect(await notes.day(DATE).remove()).toBe(false);
    expect(day.text).toBe('Keep');

    disk.isUnwritable = false;
    await notes.flush();
    expect((await afterRestart()).text).toBe('Keep');
  });

  it('that fails to save as it is left is reported until a retry works', async () => {
    const { day, notes, disk } = await openDay();
    disk.isUnwritable = true;
    day.edit('Swiped away');
    await notes.leave(DATE);
    await notes.list.open();
    expect([notes.leftUnsaved, notes.search('swiped').length]).toEqual([DATE, 1]);

    disk.isUnwritable = false;
    await notes.flush();
    expect([notes.leftUnsaved, notes.failedDates.size]).toEqual([null, 0]);
  });
});

describe('the limit of 2,000 characters', () => {
  it.each(['a', '月', '🌙', 'e\u0301'])('counts %s as one', async (letter) => {
    const { writeNote, afterRestart } = await openDay();
    await writeNote(DATE, letter.repeat(2000));
    expect((await afterRestart()).text).toBe(letter.repeat(2000));
  });

  it('keeps a longer paste whole, as a draft, until it is shortened', async () => {
    const { writeNote, afterRestart, disk } = await openDay();
    const pasted = 'x'.repeat(2001);
    await writeNote(DATE, 'Short');
    await writeNote(DATE, pasted);
    expect(await afterRestart()).toMatchObject({ text: 'Short', draft: pasted });
    expect(await (await startStores(disk)).readNote(DATE)).toBe(pasted);

    await writeNote(DATE, pasted.slice(1));
    expect((await afterRestart()).text).toBe(pasted.slice(1));
    expect(await afterRestart()).not.toHaveProperty('draft');
  });
});
