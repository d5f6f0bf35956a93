import { NOTE_MAX_CHARACTERS, type IsoDate } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useAddToNote } from '../../helpers/hooks/notes/useAddToNote';
import { Button } from '../buttons/Button';
import { Card, Column } from '../layouts/Boxes';
import { AppText, Heading } from '../typography/AppText';
import { NoteEditor } from './NoteEditor';
import { NotePage } from './NotePage';
import { TextPreview } from './TextPreview';

type AddToNoteProps = { date: IsoDate; text: string; onClose: () => void };

/** Shown while mounted. Adds `text` to the date's note, and asks first if the two would not fit. */
export const AddToNote = observer(({ date, text, onClose }: AddToNoteProps) => {
  const { t } = useTranslation();
  const { day, step, keepBoth, keepAddition } = useAddToNote(date, text);

  return (
    <NotePage date={date} onClose={onClose}>
      {step === 'choosing' ? (
        <Card $gap={12}>
          <Heading>{t('notes.overflow.title')}</Heading>
          <AppText tone="muted">{t('notes.overflow.text', { limit: NOTE_MAX_CHARACTERS })}</AppText>
          <TextPreview label={t('notes.editor.label')} text={day.text} />
          <TextPreview label={t('notes.overflow.addition')} text={text} />
          <Column $gap={8}>
            <Button label={t('notes.overflow.keepBoth')} onPress={keepBoth} />
            <Button
              kind="secondary"
              label={t('notes.overflow.keepAddition')}
              onPress={keepAddition}
            />
            <Button kind="quiet" label={t('notes.overflow.keepNote')} onPress={onClose} />
          </Column>
        </Card>
      ) : (
        <NoteEditor key={step} date={date} isPage isFocusedAtEnd={step === 'editing'} />
      )}
    </NotePage>
  );
});
