import { BOOK_CHAPTERS, LIBRARY_MAX_BOOKS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Disclaimer,
  FailureNotice,
  ListCard,
  ListRow,
  Notice,
  NotSavedNotice,
  OfflineNotice,
  Screen,
} from '../../components';
import type { useBook } from '../../helpers/hooks/book/useBook';
import { BookCover } from './components/BookCover';
import { ChapterList } from './components/ChapterList';

type BookViewProps = ReturnType<typeof useBook>;

export const BookView = (props: BookViewProps) => {
  const { t } = useTranslation();
  const { draft, birth, queue, lock, isOnline, savedCount } = props;

  return (
    <Screen title={t('tabs.book')} isInTabs>
      {birth && <BookCover birth={birth} written={draft?.chapters.length ?? 0} />}
      {props.isOutdated && <Notice text={t('book.outdated')} />}
      {props.isUnsaved && <NotSavedNotice onRetry={props.onSaveDraft} />}
      {isOnline ? <FailureNotice failure={props.failure} /> : <OfflineNotice />}
      <WriteButton {...props} />
      {draft && props.isPremium && <SaveButton {...props} />}
      <ChapterList
        book={draft}
        queue={queue}
        lock={lock}
        canWrite={isOnline}
        onOpen={props.onOpenChapter}
      />
      {(props.isPremium || savedCount > 0) && (
        <ListCard>
          <ListRow
            icon="bookmark"
            title={t('book.library')}
            subtitle={t('book.libraryCount', { saved: savedCount, max: LIBRARY_MAX_BOOKS })}
            onPress={props.onOpenLibrary}
          />
        </ListCard>
      )}
      <Button
        kind="quiet"
        icon="rotate-ccw"
        label={t('book.startAgain')}
        isDisabled={!draft}
        onPress={props.onStartAgain}
      />
      <Disclaimer />
    </Screen>
  );
};

const WriteButton = ({ draft, queue, lock, isOnline, ...props }: BookViewProps) => {
  const { t } = useTranslation();
  const shared = { icon: 'feather', isDisabled: !isOnline } as const;

  if (queue[0])
    return (
      <Button
        isBusy
        label={t('book.writingProgress', { index: queue[0], total: BOOK_CHAPTERS })}
        onPress={props.onWriteRest}
      />
    );
  if (!draft)
    return (
      <Button {...shared} label={t('book.writeFirst')} onPress={() => props.onOpenChapter(1)} />
    );
  if (lock || props.isOutdated || draft.state !== 'draft') return null;
  return <Button {...shared} label={t('book.writeRest')} onPress={props.onWriteRest} />;
};

const SaveButton = ({ draft, saving, isSaved }: BookViewProps) => {
  const { t } = useTranslation();
  const isComplete = draft?.state !== 'draft';
  if (isSaved) return <Notice icon="check" text={t('book.saved')} />;

  return (
    <>
      {saving.failure ? <NotSavedNotice onRetry={saving.run} /> : null}
      <Button
        kind={isComplete ? 'primary' : 'secondary'}
        icon="bookmark"
        label={t('book.save')}
        isBusy={saving.isBusy}
        isDisabled={!isComplete}
        onPress={saving.run}
      />
      {!isComplete && (
        <AppText variant="caption" tone="muted" isCentered>
          {t('book.saveHint')}
        </AppText>
      )}
    </>
  );
};
