import { FREE_FIRST_CHAPTERS, GUEST_RETENTION_DAYS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card, Screen, TextLink } from '../../components';
import { Prose } from '../../components/typography/Prose';
import { GEONAMES_LICENCE_LINK, GEONAMES_LINK } from '../../constants/links';
import type { RouteProps } from '../../navigation/types';

const FIGURES = { guestDays: GUEST_RETENTION_DAYS, firstChapters: FREE_FIRST_CHAPTERS };

export const LegalScreen = ({ route }: RouteProps<'Legal'>) => {
  const { t } = useTranslation();
  const { page } = route.params;

  return (
    <Screen title={t(`legal.${page}.title`)}>
      <Card>
        <Prose markdown={t(`legal.${page}.body`, FIGURES)} />
        {page === 'credits' &&
          [GEONAMES_LINK, GEONAMES_LICENCE_LINK].map((link) => (
            <TextLink
              key={link}
              role="link"
              icon="external-link"
              label={link}
              onPress={() => Linking.openURL(link)}
            />
          ))}
      </Card>
    </Screen>
  );
};
