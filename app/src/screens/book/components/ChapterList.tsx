import { CHAPTER_THEMES, type Book } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, ListCard, ListRow, Medallion } from '../../../components';
import type { AccessStep } from '../../../store/mobx/AccountStore';
import { chapterOf } from '../../../store/mobx/BookStore';

type ChapterListProps = {
  book: Book | null;
  onOpen: (index: number) => unknown;
  queue?: number[];
  lock?: AccessStep | null;
  canWrite?: boolean;
};

export const ChapterList = ({ book, onOpen, queue = [], lock, canWrite }: ChapterListProps) => {
  const { t } = useTranslation();

  const describeUnwritten = (index: number) => {
    if (queue.includes(index)) return t(queue[0] === index ? 'book.writing' : 'book.queued');
    return lock && index > 1 ? t(`book.locks.${lock}`) : t('book.unwritten');
  };

  return (
    <ListCard>
      {CHAPTER_THEMES.map((theme, at) => {
        const index = at + 1;
        const chapter = chapterOf(book, index);
        return (
          <ListRow
            key={theme}
            title={t(`book.themes.${theme}`)}
            subtitle={chapter?.title ?? describeUnwritten(index)}
            leading={
              <Medallion tint={chapter ? 'primary' : 'primaryTint'}>
                <AppText variant="strong" tone={chapter ? 'onPrimary' : 'primary'}>
                  {index}
                </AppText>
              </Medallion>
            }
            trailing={!chapter && lock && index > 1 && <Icon name="lock" size={16} tone="muted" />}
            disabled={!chapter && !canWrite}
            onPress={() => onOpen(index)}
          />
        );
      })}
    </ListCard>
  );
};
