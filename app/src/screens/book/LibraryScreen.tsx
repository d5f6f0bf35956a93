import { LIBRARY_MAX_BOOKS, LOCALE_NAMES, type Book } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FailureNotice,
  Fill,
  Footnote,
  IconButton,
  ListCard,
  ListRow,
  Loading,
  Row,
  Screen,
} from '../../components';
import { useBirthLine } from '../../helpers/hooks/useBirthLine';
import { useDestinations } from '../../helpers/hooks/useDestinations';
import { useLocale } from '../../helpers/hooks/useLocale';
import { useTask } from '../../helpers/hooks/useTask';
import { deviceDate } from '../../helpers/utils/dates';
import { useStores } from '../../store/StoresContext';

export const LibraryScreen = observer(() => {
  const { t } = useTranslation();
  const { library, ui } = useStores();
  const { books, status } = library;
  const { dates } = useLocale();
  const birthLine = useBirthLine();
  const go = useDestinations();
  const nameOf = (book: Book) =>
    `${dates.full(deviceDate(book.createdAt))} · ${LOCALE_NAMES[book.locale]}`;

  useEffect(() => void library.open(), [library]);

  const removal = useTask(async (book: Book) => {
    const question = {
      title: t('book.remove.title'),
      message: t('book.remove.message', { name: nameOf(book) }),
    };
    if (await ui.confirm({ ...question, confirmLabel: t('common.delete'), isDanger: true }))
      await library.remove(book.id);
  });

  return (
    <Screen title={t('book.library')}>
      {status === 'loading' && <Loading />}
      <FailureNotice failure={status === 'failed'} onRetry={() => library.open()} />
      <FailureNotice failure={removal.failure} />
      {status === 'ready' && books.length === 0 && (
        <EmptyState
          icon="bookmark"
          title={t('book.emptyLibrary')}
          text={t('book.emptyLibraryHint')}
        />
      )}
      {books.length > 0 && (
        <>
          <ListCard>
            {books.map((book) => (
              <Row key={book.id} $gap={0}>
                <Fill>
                  <ListRow
                    title={nameOf(book)}
                    subtitle={birthLine(book.birth)}
                    onPress={() => go.savedBook(book.id)}
                  />
                </Fill>
                <IconButton
                  icon="trash-2"
                  size={18}
                  tone="danger"
                  label={t('book.remove.action', { name: nameOf(book) })}
                  onPress={() => removal.run(book)}
                />
              </Row>
            ))}
          </ListCard>
          <Footnote icon="smartphone" text={t('book.libraryHint', { max: LIBRARY_MAX_BOOKS })} />
        </>
      )}
    </Screen>
  );
});
