import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';

/** Tells whether the book in progress may go, asking first unless the library holds it. */
export const useDiscardQuestion = () => {
  const { t } = useTranslation();
  const { book, library, ui } = useStores();

  return async (): Promise<boolean> => {
    await library.open();
    if (!book.draft || library.has(book.draft.id)) return true;
    return ui.confirm({
      title: t('book.discard.title'),
      message: t('book.discard.message'),
      confirmLabel: t('book.discard.action'),
      isDanger: true,
    });
  };
};
