import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Disclaimer, Screen } from '../../components';
import { useDestinations } from '../../helpers/hooks/useDestinations';
import type { RouteProps } from '../../navigation/types';
import { useStores } from '../../store/StoresContext';
import { BookCover } from './components/BookCover';
import { ChapterList } from './components/ChapterList';

export const SavedBookScreen = observer(({ route }: RouteProps<'SavedBook'>) => {
  const { t } = useTranslation();
  const go = useDestinations();
  const book = useStores().library.books.find(({ id }) => id === route.params.bookId);

  return (
    <Screen title={t('book.savedTitle')}>
      {book && (
        <>
          <BookCover birth={book.birth} written={book.chapters.length} />
          <ChapterList book={book} onOpen={(index) => go.savedChapter(book.id, index)} />
        </>
      )}
      <Disclaimer />
    </Screen>
  );
});
