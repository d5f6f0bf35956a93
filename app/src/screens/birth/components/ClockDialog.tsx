import type { TimeChoice } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Dialog, Divided, ListRow } from '../../../components';
import type { ClockQuestion } from '../../../helpers/hooks/birth/useBirthForm';
import { formatUtcOffset } from '../../../helpers/birth/utcOffset';
import { useLocale } from '../../../helpers/hooks/useLocale';

type ClockDialogProps = ClockQuestion & { onAnswer: (choice: TimeChoice | null) => void };

/** For a birth time that happened twice or never. The choices come earlier instant first. */
export const ClockDialog = ({ reason, choices, birth, onAnswer }: ClockDialogProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const time = birth.birthTime && dates.clock(birth.birthTime);

  return (
    <Dialog
      title={t(`birth.clock.${reason}.title`, { time })}
      message={t(`birth.clock.${reason}.message`, { date: dates.full(birth.birthDate) })}
      onClose={() => onAnswer(null)}
    >
      <Divided>
        {choices.map((choice, index) => (
          <ListRow
            key={choice.utc}
            title={t(`birth.clock.${reason}.${index === 0 ? 'earlier' : 'later'}`)}
            subtitle={t('birth.clock.reading', {
              offset: formatUtcOffset(choice.utcOffsetMinutes),
              time: choice.utc.slice(11, 16),
            })}
            onPress={() => onAnswer(choice)}
          />
        ))}
      </Divided>
      <AppText variant="caption" tone="muted">
        {t('birth.clock.unsure')}
      </AppText>
    </Dialog>
  );
};
