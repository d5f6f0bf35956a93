import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from 'styled-components/native';

import { SheetHost } from '../components/feedback/SheetHost';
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
      <SheetHost>
        <AppStack />
      </SheetHost>
    </NavigationContainer>
  );
};
