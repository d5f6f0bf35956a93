import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { useLocale } from '../useLocale';

type StorageNoticeContent = { text: string; dismiss: () => void; retry?: () => unknown };

/** The most pressing thing to say about storage: a note left unsaved, then records that would not open. */
export const useStorageNotice = (): StorageNoticeContent | null => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { data, notes } = useStores();

  if (notes.leftUnsaved) {
    return {
      text: t('notes.leftUnsaved', { date: dates.dayMonth(notes.leftUnsaved) }),
      retry: () => notes.flush(),
      dismiss: () => notes.dismissUnsaved(),
    };
  }

  const cause = data.problems[0]?.cause;
  if (!cause) return null;
  const names = data.problems
    .filter((problem) => problem.cause === cause)
    .map(({ kind }) => t(`data.kind.${kind}`));
  return {
    text: t(`data.problem.${cause}`, { names: [...new Set(names)].join(t('data.listSeparator')) }),
    dismiss: () => data.dismissProblems(cause),
  };
};
