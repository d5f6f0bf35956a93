import { useTranslation } from 'react-i18next';

import { AppText, Crescent, Fill, Icon, NightCard, Row } from '../../../components';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { deviceDate } from '../../../helpers/utils/dates';
import type { StoredReading } from '../../../types/storage';

export const CentralImage = ({ reading, isLink }: { reading: StoredReading; isLink?: boolean }) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { centralImage, createdAt } = reading.interpretation;

  return (
    <NightCard>
      <Row $isTop>
        <Fill $gap={6}>
          <AppText variant="overline" tone="gold">
            {t(isLink ? 'dreams.latest' : 'dreams.centralImage')}
          </AppText>
          <AppText variant="hero">{centralImage}</AppText>
        </Fill>
        <Crescent size={30} />
      </Row>
      <AppText variant="caption" tone="muted">
        {`${dates.dayMonth(deviceDate(createdAt))} · ${t(`dreams.woke.${reading.feeling}`)}`}
      </AppText>
      {isLink && (
        <Row $gap={6}>
          <AppText variant="label" tone="gold">
            {t('dreams.open')}
          </AppText>
          <Icon name="arrow-right" size={15} tone="gold" />
        </Row>
      )}
    </NightCard>
  );
};
