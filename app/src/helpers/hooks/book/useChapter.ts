import { BOOK_CHAPTERS } from '@sonaluna/domain';
import { useEffect } from 'react';

import { SCREENS, type AppParamList } from '../../../navigation/types';
import { isAccessRefusal } from '../../../store/mobx/AccountStore';
import { chapterOf } from '../../../store/mobx/BookStore';
import { useStores } from '../../../store/StoresContext';
import { useAccessFlow } from '../account/useAccessFlow';
import { useAppNavigation } from '../useDestinations';
import { useOpenChapter } from './useOpenChapter';

export const useChapter = ({ index, bookId }: AppParamList['Chapter']) => {
  const { book, library, account, device } = useStores();
  const navigation = useAppNavigation();
  const { toChapter } = useAccessFlow();
  const openDraftChapter = useOpenChapter('replace');
  const source = bookId ? library.books.find(({ id }) => id === bookId) : book.draft;
  const chapter = chapterOf(source, index);
  const next = index + 1;

  // The server knew of a missing step that the phone did not.
  const isRefused =
    !chapter && index > 1 && isAccessRefusal(book.failure) && account.missingStep !== null;
  useEffect(() => {
    if (!isRefused) return;
    book.stop();
    toChapter(index, 'replace');
  }, [isRefused, book, toChapter, index]);

  return {
    chapter,
    failure: book.failure,
    isWriting: book.queue.includes(index),
    isUnsaved: !bookId && book.kept.isUnsaved,
    isOnline: device.isOnline,
    hasNext: next <= BOOK_CHAPTERS,
    canOpenNext: device.isOnline || chapterOf(source, next) !== undefined,
    onWrite: () => book.write([index]),
    onSave: book.kept.save,
    onNext: () =>
      bookId
        ? navigation.replace(SCREENS.Chapter, { bookId, index: next })
        : openDraftChapter(next),
  };
};
