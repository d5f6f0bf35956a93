import { chapterOf } from '../../../store/mobx/BookStore';
import { useStores } from '../../../store/StoresContext';
import { useAccessFlow } from '../account/useAccessFlow';
import { useTask } from '../useTask';
import { useDiscardQuestion } from './useDiscardQuestion';

export const useOpenChapter = (move: 'push' | 'replace') => {
  const { book, account } = useStores();
  const { toChapter } = useAccessFlow();
  const mayDiscard = useDiscardQuestion();

  return useTask(async (index: number) => {
    if (!chapterOf(book.draft, index)) {
      if (book.isOutdated && !(await mayDiscard())) return;
      if (index > 1 && account.missingStep) await account.refresh();
    }
    toChapter(index, move);
  }).run;
};
