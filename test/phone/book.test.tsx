import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { expectText, heldBack, signIn, tap } from './support/actions';
import { renderApp } from './support/renderApp';

const openBook = async (options) => {
  const app = await renderApp(options);
  await tap('Book', 'tab');
  return app;
};

const writeFirst = async () => {
  await tap('Write chapter 1');
  await expectText('The canned text of chapter 1.');
  await tap('Back');
};

describe('the book', () => {
  it('leads a guest through sign-in and the Paywall to the chapter asked for', async () => {
    const { api } = await openBook({ as: 'guest' });
    await writeFirst();
    expect(screen.getAllByText('Sign in to unlock')).toHaveLength(7);
    await tap(/Talents/);
    await signIn(api);
    await tap('Buy Premium');
    await expectText('The canned text of chapter 5.');
    await expectText(/For entertainment and self-reflection/);
  });

  it.each([
    [401, {}, /No password needed/],
    [403, { emailVerified: false }, /needs a verified address/],
    [402, { isPremium: false }, 'Go deeper into your sky'],
    [429, {}, /daily limit for chapters\. It resets (today|tomorrow) at \d/],
    ['timeout', {}, /No answer came in time/],
    ['no network', {}, /can’t be reached/],
  ])('follows the server’s %s', async (failure, account, outcome) => {
    const { api } = await openBook({ as: 'premium' });
    Object.assign(api.state.user, account);
    api.fail('POST /books/chapter', failure);
    await tap(/Emotions/);
    await expectText(outcome);
  });

  it('posts the profile again, unseen, when the server has lost it', async () => {
    const { api } = await openBook({ as: 'guest' });
    api.fail('POST /books/chapter', 'profile_missing');
    api.answer('POST /chart', (input, usual) => (api.recover(), usual(input)));
    await writeFirst();
    expect(api.sent('POST /chart')).toHaveLength(1);
  });

  it('resumes after an interruption without writing a chapter twice, and opens offline once saved', async () => {
    const app = await openBook({ as: 'premium' });
    await writeFirst();
    app.api.answer('POST /books/chapter', (input, usual) => {
      if (input.index === 3) app.api.fail('POST /books/chapter', 'ai_failed');
      return usual(input);
    });
    await tap('Write the rest');
    app.api.recover();
    await app.restart();
    await tap('Book', 'tab');
    await expectText('3 of 8 chapters');
    await tap('Write the rest');
    expect(app.api.sent('POST /books/chapter').map(({ index }) => index)).toEqual([
      1, 2, 3, 4, 4, 5, 6, 7, 8,
    ]);

    await tap('Save to library');
    await app.setOffline(true);
    await tap(/^Library/);
    await tap(/^(?!Delete).* · English/);
    await tap(/Life themes/);
    await expectText('The canned text of chapter 8.');
  });

  it('says when a full disk refused the book, and saves it on a retry', async () => {
    const { storage } = await openBook({ as: 'premium' });
    await writeFirst();
    await tap('Write the rest');
    const setItem = jest.mocked(AsyncStorage.setItem);
    const working = setItem.getMockImplementation();
    setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
    await tap('Save to library');
    setItem.mockImplementation(working);
    await expectText(/Not saved/);
    await tap('Try again');
    expect(await storage.books.readAll()).toHaveLength(1);
  });

  it('asks for a deletion before a 21st book, and evicts nothing', async () => {
    const { stores, storage } = await openBook({ as: 'premium' });
    await writeFirst();
    await tap('Write the rest');
    for (let copy = 0; copy < 20; copy += 1)
      await act(() => stores.library.save({ ...stores.book.draft, id: randomUUID() }));
    await tap('Save to library');
    await tap('Choose one to delete');
    expect(await storage.books.ids()).toHaveLength(20);
    await act(async () => fireEvent.press(screen.getAllByLabelText(/^Delete the book/)[0]));
    await tap('Delete');
    await tap('Back');
    await tap('Save to library');
    await expectText('This book is saved in your library.');
  });

  it('stays readable after a change of language, and asks before a new book replaces it', async () => {
    const { stores, api } = await openBook({ as: 'premium' });
    await writeFirst();
    await act(() => stores.settings.chooseLocale('es'));
    await expectText('Canned title 1');
    await tap(/Emociones/);
    await tap('Cancelar');
    expect(api.sent('POST /books/chapter')).toHaveLength(1);
    await tap(/Emociones/);
    await tap('Descartar y empezar de nuevo');
    expect(stores.book.draft).toMatchObject({ locale: 'es', chapters: [{ index: 2 }] });
  });

  it('stays on the tabs when a slow check ends after its chapter was left', async () => {
    const { api } = await openBook({ as: 'free' });
    await tap('Write chapter 1');
    const account = heldBack();
    api.answer('GET /me', account.answer);
    await tap('Next chapter');
    await tap('Back');
    await account.release();
    expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
  });

  it('disables writing offline', async () => {
    await openBook({ as: 'guest', isOffline: true });
    expect(screen.getByRole('button', { name: 'Write chapter 1' })).toBeDisabled();
    await expectText(/Needs connection/);
  });

  it('loads no image, opens no link and renders no HTML', async () => {
    const { api } = await openBook({ as: 'guest' });
    const body =
      '![sky](https://example.com/a.png)\n\n[a link](https://example.com)\n\n<b>bold</b>';
    api.answer('POST /books/chapter', (input, usual) => ({ ...usual(input), body }));
    await tap('Write chapter 1');
    fireEvent.press(await screen.findByText('a link'));
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
    await expectText('<b>bold</b>');
  });
});
