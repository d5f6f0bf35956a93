import { useTranslation } from 'react-i18next';

import { AppText, Column, Crescent, Icon, Medallion, NightCard, Row } from '../../../components';

const BENEFITS = [
  ['dreams', 'moon'],
  ['book', 'book-open'],
  ['calendar', 'calendar'],
] as const;

export const Benefits = () => {
  const { t } = useTranslation();
  return (
    <NightCard>
      <Column $gap={14}>
        <Row $isSpread $isTop>
          <AppText variant="hero">{t('premium.headline')}</AppText>
          <Crescent size={34} />
        </Row>
        {BENEFITS.map(([benefit, icon]) => (
          <Row key={benefit} $gap={12}>
            <Medallion>
              <Icon name={icon} size={17} tone="gold" />
            </Medallion>
            <AppText>{t(`premium.benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </Column>
    </NightCard>
  );
};
