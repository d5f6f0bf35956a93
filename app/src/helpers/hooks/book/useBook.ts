import { LIBRARY_MAX_BOOKS } from '@sonaluna/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { useDestinations } from '../useDestinations';
import { useTask } from '../useTask';
import { useDiscardQuestion } from './useDiscardQuestion';
import { useOpenChapter } from './useOpenChapter';

export const useBook = () => {
  const { t } = useTranslation();
  const { book, library, account, device, profile, ui } = useStores();
  const go = useDestinations();
  const mayDiscard = useDiscardQuestion();
  const { draft } = book;

  useEffect(() => void library.open(), [library]);

  const saving = useTask(async () => {
    if (!draft) return;
    if ((await library.save(draft)) === 'saved') return;
    const wantsRoom = await ui.confirm({
      title: t('book.full.title'),
      message: t('book.full.message', { max: LIBRARY_MAX_BOOKS }),
      confirmLabel: t('book.full.action'),
    });
    if (wantsRoom) go.library();
  });

  return {
    draft,
    birth: draft?.birth ?? profile.birth,
    queue: book.queue,
    failure: book.failure,
    lock: account.missingStep,
    saving,
    savedCount: library.books.length,
    isSaved: draft !== null && library.has(draft.id),
    isUnsaved: book.kept.isUnsaved,
    isOutdated: book.isOutdated,
    isPremium: account.isPremium,
    isOnline: device.isOnline,
    onOpenChapter: useOpenChapter('push'),
    onWriteRest: () => book.write(book.unwritten),
    onStartAgain: async () => (await mayDiscard()) && book.startAgain(),
    onSaveDraft: book.kept.save,
    onOpenLibrary: go.library,
  };
};
