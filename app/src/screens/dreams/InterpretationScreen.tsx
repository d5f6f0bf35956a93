import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer, EmptyState, Notice, NotSavedNotice, Screen } from '../../components';
import { AddToNote } from '../../components/notes/AddToNote';
import { deviceDate } from '../../helpers/utils/dates';
import { useStores } from '../../store/StoresContext';
import { CentralImage } from './components/CentralImage';
import { Countdown } from './components/Countdown';
import { KeepReading } from './components/KeepReading';
import { ReadingSections } from './components/ReadingSections';

export const InterpretationScreen = observer(() => {
  const { t } = useTranslation();
  const { latest, isUnsaved, save } = useStores().reading;
  const [textForNote, setTextForNote] = useState<string | null>(null);

  return (
    <Screen title={t('dreams.readingTitle')} isInTabs hasBack>
      {latest ? (
        <>
          <CentralImage reading={latest} />
          {isUnsaved && <NotSavedNotice onRetry={save} />}
          {latest.interpretation.needsSupport && <Notice icon="heart" text={t('dreams.support')} />}
          <ReadingSections interpretation={latest.interpretation} onAnswer={setTextForNote} />
          <Countdown />
          <KeepReading reading={latest} onAddToNote={setTextForNote} />
          {textForNote !== null && (
            <AddToNote
              date={deviceDate(latest.interpretation.createdAt)}
              text={textForNote}
              onClose={() => setTextForNote(null)}
            />
          )}
        </>
      ) : (
        <>
          <Countdown />
          <EmptyState icon="moon" title={t('dreams.noReading')} text={t('dreams.noReadingHint')} />
        </>
      )}
      <Disclaimer />
    </Screen>
  );
});
