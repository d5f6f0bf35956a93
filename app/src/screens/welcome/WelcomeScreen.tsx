import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import {
  AppText,
  Button,
  Checkbox,
  Column,
  Crescent,
  Footnote,
  LanguageField,
  NightSky,
  Scroller,
} from '../../components';
import { LegalLinks } from '../../components/account/LegalLinks';
import { useStores } from '../../store/StoresContext';
import { RestoreBackup } from '../data/RestoreBackup';

const FORM_HEIGHT = 590;

export const WelcomeScreen = () => {
  const { t } = useTranslation();
  const { settings } = useStores();
  const [hasAccepted, setHasAccepted] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - FORM_HEIGHT;

  return (
    <NightSky style={{ flex: 1, paddingTop: top }}>
      {useIsFocused() && <StatusBar style="light" />}
      <Scroller>
        <Hero $gap={2} $isCentered>
          <Crescent size={Math.min(230, Math.max(110, room))} hasHalo />
          <AppText variant="brand" role="heading" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </AppText>
          <AppText variant="reading" tone="muted" isCentered>
            {t('welcome.tagline')}
          </AppText>
        </Hero>
        <LanguageField />
        <Footnote icon="info" text={t('common.disclaimer')} />
        <Column>
          <Checkbox label={t('welcome.accept')} isChecked={hasAccepted} onChange={setHasAccepted} />
          <LegalLinks />
          <Button
            label={t('common.continue')}
            isDisabled={!hasAccepted}
            onPress={() => settings.acceptTerms()}
          />
        </Column>
        <RestoreBackup />
      </Scroller>
    </NightSky>
  );
};

const Hero = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: 12px 0;
`;
