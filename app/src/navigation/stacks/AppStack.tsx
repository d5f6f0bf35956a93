import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';

import { SignInScreen } from '../../screens/account/SignInScreen';
import { BirthDetailsScreen } from '../../screens/birth/BirthDetailsScreen';
import { ChapterScreen } from '../../screens/book/ChapterScreen';
import { LibraryScreen } from '../../screens/book/LibraryScreen';
import { SavedBookScreen } from '../../screens/book/SavedBookScreen';
import { ReturnChartScreen } from '../../screens/calendar/ReturnChartScreen';
import { DataScreen } from '../../screens/data/DataScreen';
import { LegalScreen } from '../../screens/legal/LegalScreen';
import { NotesScreen } from '../../screens/notes/NotesScreen';
import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import { useStores } from '../../store/StoresContext';
import { HomeTabs } from '../HomeTabs';
import { SCREENS, type AppParamList } from '../types';

const Stack = createNativeStackNavigator<AppParamList>();

const STAGES = {
  welcome: <Stack.Screen name={SCREENS.Welcome} component={WelcomeScreen} />,
  birth: <Stack.Screen name={SCREENS.FirstBirthDetails} component={BirthDetailsScreen} />,
  home: (
    <>
      <Stack.Screen name={SCREENS.Home} component={HomeTabs} />
      <Stack.Screen name={SCREENS.BirthDetails} component={BirthDetailsScreen} />
      <Stack.Screen name={SCREENS.ReturnChart} component={ReturnChartScreen} />
      <Stack.Screen name={SCREENS.Chapter} component={ChapterScreen} />
      <Stack.Screen name={SCREENS.Library} component={LibraryScreen} />
      <Stack.Screen name={SCREENS.SavedBook} component={SavedBookScreen} />
      <Stack.Screen name={SCREENS.SignIn} component={SignInScreen} />
      <Stack.Screen name={SCREENS.VerifyEmail} component={SignInScreen} />
      <Stack.Screen name={SCREENS.Paywall} component={PaywallScreen} />
      <Stack.Screen name={SCREENS.Profile} component={ProfileScreen} />
      <Stack.Screen name={SCREENS.Notes} component={NotesScreen} />
      <Stack.Screen name={SCREENS.Data} component={DataScreen} />
    </>
  ),
};

export const AppStack = observer(() => {
  const { settings, profile } = useStores();
  const stageAfterTerms = profile.current ? 'home' : 'birth';
  const stage = settings.termsAcceptedAt ? stageAfterTerms : 'welcome';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {STAGES[stage]}
      <Stack.Screen name={SCREENS.Legal} component={LegalScreen} />
    </Stack.Navigator>
  );
});
