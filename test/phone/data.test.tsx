import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '../../app/src/services/files/deviceFiles';
import { pickedFile, sampleBook, sampleNote } from '../support/storageSamples';
import { openSheet, tap } from './support/actions';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const NOTE = sampleNote('2020-03-01', 'Rain on the roof');

const backupOf = (parts: object) =>
  pickedFile(JSON.stringify({ app: 'sonaluna', format: 1, notes: [], books: [], ...parts }));

const openData = async (bookCount = 2) => {
  const shelf = Array.from({ length: bookCount }, (_, number) => sampleBook(number));
  const app = await renderApp({
    as: 'guest',
    isOffline: true,
    seed: ({ notes, books }) => Promise.all([notes.write(NOTE), books.writeAll(shelf)]),
  });
  await tap('Profile');
  await tap(/^Your data/);
  await screen.findByText('1 note');
  return app;
};

describe('Your data', () => {
  it('shows a failed export, and the date of one that worked', async () => {
    const { files } = await openData();
    files.share.mockRejectedValueOnce(new Error('No space left on device'));
    await tap(/^Export a backup/);
    expect(screen.getByText(/could not handle the file/)).toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();

    await tap('Try again');
    expect(screen.getByText(/^Last exported/)).toBeOnTheScreen();
    expect(JSON.parse(files.share.mock.lastCall[0].text).notes).toEqual([NOTE]);
  });

  it('clears only after naming what goes', async () => {
    const { storage } = await openData();
    await tap('Clear local data');
    expect(screen.getByText('Your library and the book in progress')).toBeOnTheScreen();
    await tap('Cancel');
    expect(await storage.books.ids()).toHaveLength(2);

    await tap('Clear local data');
    await tap('Clear for good');
    expect(screen.getByText('0 books')).toBeOnTheScreen();
    expect(await storage.notes.ids()).toEqual([]);
  });

  it('says before restoring which notes are joined and which books do not fit', async () => {
    const { files, storage } = await openData(20);
    files.pick.mockResolvedValue(
      backupOf({ notes: [{ ...NOTE, text: 'Sun later' }], books: [sampleBook(30)] }),
    );
    await tap(/^Restore from a backup/);
    expect(screen.getByText(/Both texts are kept/)).toBeOnTheScreen();
    expect(screen.getByText(/holds 20 books, so 1 book stays in the file/)).toBeOnTheScreen();

    await tap('Restore');
    expect((await storage.notes.read(NOTE.date)).text).toBe('Rain on the roof\n\nSun later');
  });

  it('names why a file is refused, and says nothing when none is chosen', async () => {
    const { files } = await openData();
    await tap(/^Restore from a backup/);
    expect(screen.queryByText('Could not restore')).toBeNull();

    for (const [file, cause] of [
      [pickedFile('{"name":"other"}'), /not a Sonaluna backup/],
      [pickedFile('{"app":"sonaluna","for'), /cut off/],
      [backupOf({ format: 2 }), /newer version/],
      [{ size: 51 * 2 ** 20 }, /over 50 MB/],
    ]) {
      files.pick.mockResolvedValue(file);
      await tap(/^Restore from a backup/);
      expect(screen.getByText(cause)).toBeOnTheScreen();
      await tap('Close');
    }
  });

  it('reports a damaged reading at start-up, and shows the words in it', async () => {
    const raw = '{"format":1,"data":{"text":"I was back in our old';
    await renderApp({
      as: 'guest',
      isOffline: true,
      seed: () => AsyncStorage.setItem('sonaluna:reading', raw),
    });
    expect(screen.getByText(/set aside: the latest reading/)).toBeOnTheScreen();

    await tap('Profile');
    await tap(/^Your data/);
    await openSheet(/^Set-aside records/);
    expect(await screen.findByText(raw)).toBeOnTheScreen();
  });
});

describe("the phone's files", () => {
  const share = async (text: string) => {
    await deviceFiles.share({ name: 'backup.json', mimeType: 'application/json', text });
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
  };

  it('hands the share sheet a file with the text, also under a name used before', async () => {
    await share('First');
    expect(await (await share('Луна 🌙')).text()).toBe('Луна 🌙');
  });

  it('reads a picked file, and removes its own copies', async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', 'picked.json');
    jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
      copy.create({ intermediates: true });
      copy.write('{}');
      return { canceled: false, assets: [{ uri: copy.uri }] };
    });
    const picked = await deviceFiles.pick();
    expect([picked.size, ...(await picked.bytes())]).toEqual([2, 0x7b, 0x7d]);

    const shared = await share('{}');
    await deviceFiles.removeLeftovers();
    expect([copy.exists, shared.exists]).toEqual([false, false]);
  });

  it('gives null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await deviceFiles.pick()).toBeNull();
  });
});
