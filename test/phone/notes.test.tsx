import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deviceDate } from '../../app/src/helpers/utils/dates';
import { SQLITE_FULL } from '../support/storageDisk';
import { sampleNote, sampleReading } from '../support/storageSamples';
import { changeAppState, settle, tap } from './support/actions';
import { renderApp } from './support/renderApp';

const DATE = '2020-03-01';
const READING = sampleReading('A lantern in the old house by the sea.');
const DREAM_DATE = deviceDate(READING.interpretation.createdAt);

const editor = () => screen.getAllByLabelText(/^Your note for/).at(-1);

const openNotes = async (seed = async () => {}) => {
  const app = await renderApp({
    as: 'guest',
    isOffline: true,
    seed: (storage) =>
      storage.notes
        .writeAll([
          sampleNote(DATE, 'Rain on the CAFÉ roof'),
          sampleNote('2020-02-11', 'A long walk'),
        ])
        .then(seed),
  });
  await tap('Profile');
  await tap(/^Notes/);
  return { ...app, storedText: async () => (await app.storage.notes.read(DATE))?.text };
};

const openNote = async () => {
  const app = await openNotes();
  await tap(/Rain on the/);
  return app;
};

const setItem = jest.mocked(AsyncStorage.setItem);
const workingSetItem = setItem.getMockImplementation();
const freeSpace = () => void setItem.mockImplementation(workingSetItem);

afterEach(freeSpace);

describe('the Notes screen', () => {
  afterEach(settle);

  it('searches without case or accents, and says when nothing matches', async () => {
    await openNotes();
    fireEvent.changeText(await screen.findByLabelText('Search your notes'), 'cafe');
    expect(screen.getByText('CAFÉ')).toBeOnTheScreen();
    expect(screen.queryByText('A long walk')).toBeNull();

    fireEvent.changeText(screen.getByLabelText('Search your notes'), 'snow');
    expect(screen.getByText('No notes found')).toBeOnTheScreen();
  });

  it('deletes a note only after asking', async () => {
    const { storedText } = await openNote();
    await tap('Delete this note');
    expect(await storedText()).toMatch(/^Rain/);

    await tap('Delete');
    expect(await storedText()).toBeUndefined();
    expect(screen.getByText('1 note')).toBeOnTheScreen();
  });

  it('reports a damaged note and lists the rest', async () => {
    await openNotes(() => AsyncStorage.setItem(`sonaluna:note:${DATE}`, '{"format":1,"da'));
    expect(await screen.findByText(/damaged and has been set aside: a note/)).toBeOnTheScreen();
    expect(screen.getByText('A long walk')).toBeOnTheScreen();
  });
});

describe('the note editor', () => {
  afterEach(settle);

  it.each([
    ['the field', () => fireEvent(editor(), 'blur')],
    ['the screen', () => fireEvent.press(screen.getByText('Done'))],
    ['the app', () => changeAppState('background')],
  ])('saves at once on leaving %s', async (_what, leave) => {
    const { storedText } = await openNote();
    fireEvent.changeText(editor(), 'Sun after all');
    await act(async () => leave());
    expect(await storedText()).toBe('Sun after all');
  });

  it('says "Not saved" on a full phone, keeps the text, and saves on a retry', async () => {
    const { storedText } = await openNote();
    setItem.mockRejectedValue(new Error(SQLITE_FULL));
    fireEvent.changeText(editor(), 'Sun after all');

    await screen.findByText(/out of space/);
    expect(screen.getAllByText('Not saved')).not.toHaveLength(0);
    expect(editor()).toHaveDisplayValue('Sun after all');
    expect(await storedText()).toMatch(/^Rain/);

    freeSpace();
    await tap('Try again');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await storedText()).toBe('Sun after all');
  });

  it('still offers the retry when the save fails as it is left', async () => {
    const { storedText } = await openNote();
    setItem.mockRejectedValue(new Error(SQLITE_FULL));
    fireEvent.changeText(editor(), 'Sun after all');
    await tap('Done');
    await screen.findByText(/is not saved/);

    freeSpace();
    await tap('Try again');
    expect(screen.queryByText(/is not saved/)).toBeNull();
    expect(await storedText()).toBe('Sun after all');
  });

  it('cuts nothing from a long paste, and can go back to the note before it', async () => {
    await openNote();
    fireEvent.changeText(editor(), 'x'.repeat(2500));
    expect(editor()).toHaveDisplayValue('x'.repeat(2500));
    expect(screen.getByText(/^500 characters over the limit/)).toBeOnTheScreen();

    await tap('Discard the draft');
    await tap('Discard');
    await screen.findByText('Saved');
    expect(editor()).toHaveDisplayValue('Rain on the CAFÉ roof');
  });
});

describe('adding a dream to the note of its day', () => {
  const NEARLY_FULL = 'x'.repeat(1990);

  const addDreamTo = async (text: string) => {
    const { storage } = await renderApp({
      as: 'premium',
      isOffline: true,
      seed: ({ notes, reading }) =>
        Promise.all([notes.write(sampleNote(DREAM_DATE, text)), reading.write(READING)]),
    });
    await tap('Dreams', 'tab');
    fireEvent.press(await screen.findByText('Open the reading'));
    await tap('Add the dream to my note');
    return () => storage.notes.read(DREAM_DATE);
  };

  it('appends it, and only once', async () => {
    const storedNote = await addDreamTo('Woke early.');
    await tap('Done');
    await tap('Add the dream to my note');
    await tap('Done');
    expect((await storedNote()).text).toBe(`Woke early.\n\n${READING.text}\n`);
  });

  it.each([
    ['Keep my note as it is', NEARLY_FULL, undefined],
    ['Replace my note', `${READING.text}\n`, undefined],
    ['Keep both and shorten', NEARLY_FULL, `${NEARLY_FULL}\n\n${READING.text}\n`],
  ])('asks when it would overflow, and follows "%s"', async (choice, text, draft) => {
    const storedNote = await addDreamTo(NEARLY_FULL);
    await tap(choice);
    await waitFor(async () => {
      const note = await storedNote();
      expect([note.text, note.draft]).toEqual([text, draft]);
    });
  });
});
