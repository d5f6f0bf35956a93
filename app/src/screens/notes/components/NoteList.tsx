import type { IsoDate } from '@sonaluna/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { EmptyState, Heading } from '../../../components';
import { GUTTER } from '../../../constants/theme';
import { monthOf } from '../../../helpers/calendar/months';
import { useLocale } from '../../../helpers/hooks/useLocale';
import type { StoredNote } from '../../../types/storage';
import { NoteCard } from './NoteCard';

type NoteListProps = {
  notes: StoredNote[];
  query: string;
  header: ReactElement;
  onOpen: (date: IsoDate) => void;
};

const SCREENFUL = 7;
const SCREENS_KEPT = 7;

const opensMonth = (note: StoredNote, above?: StoredNote) =>
  !above || monthOf(above.date) !== monthOf(note.date);

export const NoteList = ({ notes, query, header, onOpen }: NoteListProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { bottom } = useSafeAreaInsets();

  // A new list for each query starts at the top, and draws one screenful before the rest.
  return (
    <FlatList
      key={query}
      initialNumToRender={SCREENFUL}
      windowSize={SCREENS_KEPT}
      data={notes}
      keyExtractor={(note) => note.date}
      renderItem={({ item, index }) => (
        <>
          {opensMonth(item, notes[index - 1]) && <Month>{dates.month(item.date)}</Month>}
          <NoteCard note={item} query={query} onOpen={onOpen} />
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('notes.noMatchTitle')}
          text={t(query.trim() ? 'notes.noMatchText' : 'notes.noneInRange')}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop: 4,
        paddingBottom: bottom + 24,
      }}
    />
  );
};

const Month = styled(Heading)`
  margin: 18px 4px 0;
`;
