import type { IsoDate } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { styled } from 'styled-components/native';

import { AppText, Card, Column, Fill, Row, Touchable } from '../../../components';
import { StatusLabel } from '../../../components/notes/SaveStatus';
import { dayOf } from '../../../helpers/calendar/months';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { excerptAround, searchTerms } from '../../../helpers/utils/noteSearch';
import { writtenText } from '../../../helpers/utils/noteText';
import { useStores } from '../../../store/StoresContext';
import type { StoredNote } from '../../../types/storage';

type NoteCardProps = { note: StoredNote; query: string; onOpen: (date: IsoDate) => void };

export const NoteCard = observer(({ note, query, onOpen }: NoteCardProps) => {
  const { dates } = useLocale();
  const hasFailed = useStores().notes.failedDates.has(note.date);
  const day = dayOf(note.date);
  const weekday = dates.weekday(note.date);
  const { before, match, after } = excerptAround(writtenText(note), searchTerms(query)[0]);

  return (
    <Spaced
      aria-label={`${dates.month(note.date)}, ${day} ${weekday}: ${before}${match}${after}`}
      onPress={() => onOpen(note.date)}
    >
      <Card>
        <Row $gap={14}>
          <Day $isCentered>
            <AppText variant="heading" tone="primary">
              {day}
            </AppText>
            <AppText variant="small" tone="primary">
              {weekday}
            </AppText>
          </Day>
          <Fill $gap={6}>
            <AppText numberOfLines={3}>
              {before}
              <Match variant="strong" tone="gold">
                {match}
              </Match>
              {after}
            </AppText>
            {hasFailed || note.draft ? (
              <StatusLabel status={hasFailed ? 'notSaved' : 'tooLong'} />
            ) : null}
          </Fill>
        </Row>
      </Card>
    </Spaced>
  );
});

const Spaced = styled(Touchable)`
  margin-top: 10px;
`;

const Day = styled(Column)`
  align-self: flex-start;
  min-width: 48px;
  padding: 4px 6px 7px;
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;

const Match = styled(AppText)`
  background-color: ${({ theme }) => theme.colors.goldTint};
`;
