import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LunarReturn } from '@sonaluna/domain';
import { useMemo } from 'react';

import { SCREENS, type AppParamList, type DateRange, type LegalPage } from '../../navigation/types';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AppParamList>>();

export const useDestinations = () => {
  const navigation = useAppNavigation();

  return useMemo(
    () => ({
      back: () => navigation.goBack(),
      profile: () => navigation.navigate(SCREENS.Profile),
      birthDetails: () => navigation.navigate(SCREENS.BirthDetails),
      interpretation: () =>
        navigation.navigate(SCREENS.Home, {
          screen: SCREENS.Dreams,
          params: { screen: SCREENS.Interpretation },
        }),
      returnChart: (lunarReturn: LunarReturn) =>
        navigation.navigate(SCREENS.ReturnChart, { lunarReturn }),
      library: () => navigation.navigate(SCREENS.Library),
      savedBook: (bookId: string) => navigation.navigate(SCREENS.SavedBook, { bookId }),
      savedChapter: (bookId: string, index: number) =>
        navigation.navigate(SCREENS.Chapter, { bookId, index }),
      signIn: () => navigation.navigate(SCREENS.SignIn, {}),
      verifyEmail: () => navigation.navigate(SCREENS.VerifyEmail, {}),
      paywall: () => navigation.navigate(SCREENS.Paywall, {}),
      notes: (range?: DateRange) => navigation.navigate(SCREENS.Notes, { range }),
      data: () => navigation.navigate(SCREENS.Data),
      legal: (page: LegalPage) => navigation.navigate(SCREENS.Legal, { page }),
    }),
    [navigation],
  );
};
