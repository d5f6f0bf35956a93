import type { User } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Fill, Icon, Medallion, Row } from '../../../components';
import { useDestinations } from '../../../helpers/hooks/useDestinations';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { deviceDate } from '../../../helpers/utils/dates';

export const AccountCard = ({ user }: { user: User | null }) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const go = useDestinations();
  const premiumUntil = user?.isPremium ? user.premiumUntil : null;
  const status = premiumUntil
    ? t('profile.premiumUntil', { date: dates.full(deviceDate(premiumUntil)) })
    : t(user ? 'profile.free' : 'profile.notSignedIn');

  return (
    <Card $gap={12}>
      <Row $gap={14}>
        <Medallion size={48} tint={premiumUntil ? 'goldTint' : 'primaryTint'}>
          <Icon name={premiumUntil ? 'star' : 'user'} tone={premiumUntil ? 'gold' : 'primary'} />
        </Medallion>
        <Fill>
          <AppText variant="strong">{user?.email ?? t('profile.guest')}</AppText>
          <AppText variant="caption" tone={premiumUntil ? 'gold' : 'muted'}>
            {status}
          </AppText>
        </Fill>
      </Row>
      {!user && <Button label={t('account.signIn.title')} onPress={go.signIn} />}
      {user?.emailVerified === false && (
        <Button label={t('account.verifyEmail.title')} onPress={go.verifyEmail} />
      )}
      {!premiumUntil && (
        <Button kind="secondary" icon="star" label={t('premium.see')} onPress={go.paywall} />
      )}
    </Card>
  );
};
