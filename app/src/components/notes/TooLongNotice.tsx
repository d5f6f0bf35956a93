import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { excessOf } from '../../helpers/utils/noteText';
import type { DayNote } from '../../store/mobx/DayNote';
import { Dialog } from '../feedback/Dialog';
import { Notice } from '../feedback/Notice';
import { TextPreview } from './TextPreview';

export const TooLongNotice = observer(({ day }: { day: DayNote }) => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const note = day.latest;
  if (!note?.draft) return null;

  const discard = () => {
    setIsAsking(false);
    day.edit(note.text);
  };

  return (
    <>
      <Notice
        kind="caution"
        text={t('notes.draft.excess', { count: excessOf(note.draft) })}
        action={{ label: t('notes.draft.discard'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <Dialog
          title={t('notes.draft.discardTitle')}
          message={t(note.text.trim() ? 'notes.draft.backToSaved' : 'notes.draft.backToEmpty')}
          actions={[{ label: t('notes.draft.confirm'), kind: 'danger', onPress: discard }]}
          onClose={() => setIsAsking(false)}
        >
          {note.text.trim() ? (
            <TextPreview label={t('notes.editor.label')} text={note.text} />
          ) : null}
        </Dialog>
      )}
    </>
  );
});
