import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { EmptyState, Loading, Page, ScreenHeader, Scroller } from '../../components';
import { useNoteList } from '../../helpers/hooks/notes/useNoteList';
import { deviceDate } from '../../helpers/utils/dates';
import type { RouteProps } from '../../navigation/types';
import { NoteList } from './components/NoteList';
import { NoteListHeader } from './components/NoteListHeader';
import { OpenNote } from './components/OpenNote';
import { SearchBox } from './components/SearchBox';

export const NotesScreen = observer(({ route }: RouteProps<'Notes'>) => {
  const { t } = useTranslation();
  const { range } = route.params;
  const { status, hasNotes, found, query, setQuery, openDate, setOpenDate, retry } =
    useNoteList(range);
  const writeToday = () => setOpenDate(deviceDate());

  return (
    <Page>
      <ScreenHeader title={t('notes.title')} />
      {status === 'ready' && hasNotes ? (
        <>
          <SearchBox query={query} onChange={setQuery} onWriteToday={writeToday} />
          <NoteList
            notes={found}
            query={query}
            onOpen={setOpenDate}
            header={
              <NoteListHeader
                count={found.length}
                range={range}
                isSearching={query.trim() !== ''}
              />
            }
          />
        </>
      ) : (
        <Scroller>
          {status === 'loading' && <Loading />}
          {status === 'failed' && (
            <EmptyState
              icon="alert-circle"
              title={t('notes.failedTitle')}
              text={t('data.failure.unreadable')}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
          {status === 'ready' && (
            <EmptyState
              icon="feather"
              title={t('notes.emptyTitle')}
              text={t('notes.emptyText')}
              action={{ label: t('notes.writeToday'), icon: 'edit-3', onPress: writeToday }}
            />
          )}
        </Scroller>
      )}
      {openDate ? <OpenNote date={openDate} onClose={() => setOpenDate(null)} /> : null}
    </Page>
  );
});
