import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FailureNotice,
  Footnote,
  ListCard,
  ListRow,
  SectionHeading,
} from '../../../components';
import { useTask } from '../../../helpers/hooks/useTask';
import { shareText } from '../../../helpers/utils/shareText';
import { useStores } from '../../../store/StoresContext';
import type { StoredReading } from '../../../types/storage';

type KeepReadingProps = { reading: StoredReading; onAddToNote: (text: string) => void };

export const KeepReading = ({ reading, onAddToNote }: KeepReadingProps) => {
  const { t } = useTranslation();
  const { ui } = useStores();
  const dream = reading.text.trim();
  const { centralImage, meanings, questions } = reading.interpretation;
  const asText = [centralImage, ...meanings, questions.join('\n')].join('\n\n');

  // The dream itself stays out: it still holds whatever was hidden from the AI.
  const share = useTask(async () => {
    if ((await shareText(`${asText}\n\n${t('common.disclaimer')}`)) === 'copied')
      ui.toast(t('dreams.copied'));
  });

  return (
    <>
      <SectionHeading>{t('dreams.yourDream')}</SectionHeading>
      <Card>
        <AppText variant="reading" tone="muted" selectable>
          {dream}
        </AppText>
      </Card>
      <Footnote icon="archive" text={t('dreams.onlyLatest')} />
      <ListCard>
        <ListRow icon="moon" title={t('dreams.noteDream')} onPress={() => onAddToNote(dream)} />
        <ListRow
          icon="bookmark"
          title={t('dreams.noteReading')}
          onPress={() => onAddToNote(asText)}
        />
        <ListRow icon="share" title={t('dreams.share')} onPress={share.run} />
      </ListCard>
      <FailureNotice failure={share.failure} />
    </>
  );
};
