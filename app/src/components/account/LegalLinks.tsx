import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useDestinations } from '../../helpers/hooks/useDestinations';
import { TextLink } from '../buttons/TextLink';

export const LegalLinks = () => {
  const { t } = useTranslation();
  const go = useDestinations();
  return (
    <Links>
      <TextLink icon="file-text" label={t('legal.terms.title')} onPress={() => go.legal('terms')} />
      <TextLink
        icon="shield"
        label={t('legal.privacy.title')}
        onPress={() => go.legal('privacy')}
      />
    </Links>
  );
};

const Links = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
`;
