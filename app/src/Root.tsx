import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { EmptyState, ErrorBoundary, Overlays, Page } from './components';
import { createTheme } from './constants/theme';
import { useAppLifecycle } from './helpers/hooks/useAppLifecycle';
import { useStartUp } from './helpers/hooks/useStartUp';
import { createI18n } from './helpers/i18n';
import { Navigation } from './navigation';
import { StorageNotice } from './screens/data/StorageNotice';
import type { RootStore } from './store/rootStore';
import { StoresContext } from './store/StoresContext';

export const Root = observer(({ stores }: { stores: RootStore }) => {
  const { locale } = stores.settings;
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, locale), [isDark, locale]);
  const i18n = useMemo(() => createI18n(locale), [locale]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            <StoresContext value={stores}>
              <I18nextProvider i18n={i18n}>
                <Page accessibilityLanguage={locale} {...{ lang: locale }}>
                  <ErrorBoundary
                    renderFallback={(retry) => <Trouble cause="crashed" onRetry={retry} />}
                  >
                    <StartUp />
                  </ErrorBoundary>
                </Page>
              </I18nextProvider>
            </StoresContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const StartUp = () => {
  const { status, retry } = useStartUp();
  if (status === 'unreadable') return <Trouble cause={status} onRetry={retry} />;
  return (
    status === 'ready' && (
      <>
        <Lifecycle />
        <Navigation />
        <Overlays />
        <StorageNotice />
      </>
    )
  );
};

// Beside the screens, so that what it observes does not draw them again.
const Lifecycle = observer(() => {
  useAppLifecycle();
  return null;
});

const Trouble = ({
  cause,
  onRetry,
}: {
  cause: 'crashed' | 'unreadable';
  onRetry: () => unknown;
}) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud"
      title={t('trouble.title')}
      text={t(`trouble.${cause}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};
