import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  Crescent,
  Fill,
  ListCard,
  ListRow,
  Medallion,
  NightCard,
  Row,
} from '../../../components';
import { useDestinations } from '../../../helpers/hooks/useDestinations';
import { Mark } from './Mark';

const OFFERS = [
  { kind: 'lunarReturn', tint: 'goldTint', size: 18 },
  { kind: 'major', tint: 'primaryTint', size: 12 },
  { kind: 'fullMoon', tint: 'goldTint', size: 16 },
  { kind: 'note', tint: 'primaryTint', size: 15 },
] as const;

/** What guests and free users see in place of the calendar. */
export const CalendarOffer = () => {
  const { t } = useTranslation();
  const go = useDestinations();

  return (
    <>
      <NightCard>
        <Column $gap={14}>
          <Row $gap={4} $isSpread>
            <Fill $gap={6}>
              <AppText variant="overline" tone="gold">
                {t('premium.title')}
              </AppText>
              <AppText variant="hero">{t('calendar.locked.headline')}</AppText>
            </Fill>
            <Crescent size={96} hasHalo />
          </Row>
          <Button label={t('premium.see')} onPress={go.paywall} />
        </Column>
      </NightCard>
      <Card $gap={14}>
        {OFFERS.map(({ kind, tint, size }) => (
          <Row key={kind} $gap={12}>
            <Medallion tint={tint}>
              <Mark kind={kind} size={size} />
            </Medallion>
            <AppText>{t(`calendar.locked.${kind}`)}</AppText>
          </Row>
        ))}
      </Card>
      <ListCard>
        <ListRow
          icon="edit-3"
          title={t('calendar.allNotes')}
          subtitle={t('calendar.locked.notesHint')}
          onPress={() => go.notes()}
        />
      </ListCard>
    </>
  );
};
