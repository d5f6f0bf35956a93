import type { IsoDate, NoteSource } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useDayNote } from '../../helpers/hooks/notes/useDayNote';
import { Notice } from '../feedback/Notice';
import { Column } from '../layouts/Boxes';
import { NoteField, type NoteFieldLook } from './NoteField';
import { TooLongNotice } from './TooLongNotice';

type NoteEditorProps = NoteFieldLook & { date: IsoDate; source?: NoteSource };

/** The one editor of a date's note. It saves by itself, and says so when it cannot. */
export const NoteEditor = observer(({ date, source, ...look }: NoteEditorProps) => {
  const { t } = useTranslation();
  const day = useDayNote(date);

  if (day.phase === 'newer') return <Notice kind="caution" text={t('notes.editor.newer')} />;
  if (day.phase === 'unreadable') {
    return <Notice kind="error" text={t('notes.editor.unreadable')} onRetry={() => day.open()} />;
  }
  // A field for each date, so that a late keyboard event cannot reach the next one.
  return (
    <Column key={date} $gap={8}>
      <NoteField day={day} onChangeText={(text) => day.edit(text, source)} {...look} />
      {day.failure ? (
        <Notice kind="error" text={t(`data.failure.${day.failure}`)} onRetry={() => day.save()} />
      ) : (
        <TooLongNotice day={day} />
      )}
    </Column>
  );
});
