import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from 'styled-components/native';

import { AppStack } from './stacks/AppStack';

export const Navigation = () => {
  const { isDark, colors } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;

  // Sheets are drawn at their provider, so it stands inside the container for them to navigate.
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <AppStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};
