import { describe, expect, it } from 'vitest';

import { ApiError } from '../../server/src/http/errors';
import { editBirth, holdNext, startSignedIn } from './signedIn';

/** Chapter 1 is written, 2 is on its way and 3 waits. */
const startWriting = async () => {
  const app = await startSignedIn();
  const { book } = app.stores;
  await book.write([1]);
  const call = holdNext(app.api, 'POST /books/chapter');
  const writing = book.write([2, 3]);
  return { ...app, ...(await call), book, writing };
};

describe('a chapter on its way', () => {
  it('joins its own book after an edit of the birth details, and is the last', async () => {
    const { book, release, writing, ...app } = await startWriting();
    await editBirth(app);
    release();
    await writing;
    expect(book.draft.chapters.map(({ index }) => index)).toEqual([1, 2]);
    expect([book.isOutdated, book.queue]).toEqual([true, []]);
  });

  it('is not asked for again with the new chart', async () => {
    const { book, fail, writing, ...app } = await startWriting();
    await editBirth(app);
    fail(new ApiError('profile_missing'));
    await writing;
    expect(app.api.sent('POST /books/chapter')).toHaveLength(2);
    expect([book.draft.chapters.length, book.failure]).toEqual([1, null]);
  });

  it('gives way to the same chapter asked for in another language', async () => {
    const { book, release, writing, stores } = await startWriting();
    await stores.settings.chooseLocale('es');
    const rewriting = book.write([2]);
    release();
    await Promise.all([writing, rewriting]);
    expect(book.draft).toMatchObject({ locale: 'es', chapters: [{ index: 2 }] });
  });

  it('cannot fail the book that was started after it', async () => {
    const { book, fail, writing } = await startWriting();
    await book.startAgain();
    const rewriting = book.write([1]);
    fail(new ApiError('ai_failed'));
    await Promise.all([writing, rewriting]);
    expect([book.draft?.chapters.length, book.failure]).toEqual([1, null]);
  });
});

describe('a slow reply about the account', () => {
  it('does not undo a newer one', async () => {
    const { api, stores } = await startSignedIn();
    const call = holdNext(api, 'GET /me');
    const slow = stores.account.refresh();
    const { release } = await call;
    api.grantPremium();
    await stores.account.refresh();
    release();
    await slow;
    expect(stores.account.isPremium).toBe(true);
  });
});
