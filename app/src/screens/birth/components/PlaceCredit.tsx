import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText, Column, Row, TextLink } from '../../../components';
import { GEONAMES_LICENCE_LINK, GEONAMES_LINK } from '../../../constants/links';

export const PlaceCredit = () => {
  const { t } = useTranslation();
  return (
    <Column $isCentered>
      <AppText variant="caption" tone="muted" isCentered>
        {t('birth.credit.text')}
      </AppText>
      <Links $gap={20}>
        <TextLink
          role="link"
          label={t('birth.credit.site')}
          onPress={() => Linking.openURL(GEONAMES_LINK)}
        />
        <TextLink
          role="link"
          label={t('birth.credit.licence')}
          onPress={() => Linking.openURL(GEONAMES_LICENCE_LINK)}
        />
      </Links>
    </Column>
  );
};

const Links = styled(Row)`
  margin: -10px 0 -14px;
`;
