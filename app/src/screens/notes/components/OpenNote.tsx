import type { IsoDate } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, Notice, TextLink } from '../../../components';
import { NoteEditor } from '../../../components/notes/NoteEditor';
import { NotePage } from '../../../components/notes/NotePage';
import { useStores } from '../../../store/StoresContext';

export const OpenNote = observer(({ date, onClose }: { date: IsoDate; onClose: () => void }) => {
  const { t } = useTranslation();
  const { notes, ui } = useStores();
  const [deletion, setDeletion] = useState<'asking' | 'failed' | null>(null);
  const { phase, latest } = notes.day(date);

  const remove = async () => {
    if (!(await notes.day(date).remove())) return setDeletion('failed');
    onClose();
    ui.toast(t('notes.remove.done'));
  };

  return (
    <NotePage date={date} onClose={onClose}>
      <NoteEditor key={phase} date={date} isPage isFocusedAtEnd={phase === 'ready' && !latest} />
      {latest && (
        <TextLink
          icon="trash-2"
          tone="danger"
          label={t('notes.remove.action')}
          onPress={() => setDeletion('asking')}
        />
      )}
      {deletion && (
        <Dialog
          title={t('notes.remove.title')}
          message={t('notes.remove.text')}
          actions={[{ label: t('common.delete'), kind: 'danger', onPress: remove }]}
          onClose={() => setDeletion(null)}
        >
          {deletion === 'failed' && <Notice kind="error" text={t('notes.remove.failed')} />}
        </Dialog>
      )}
    </NotePage>
  );
});
