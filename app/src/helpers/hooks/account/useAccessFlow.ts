import { useMemo } from 'react';

import { SCREENS } from '../../../navigation/types';
import { chapterOf } from '../../../store/mobx/BookStore';
import { useStores } from '../../../store/StoresContext';
import { useAppNavigation } from '../useDestinations';

const STEP_SCREENS = {
  signIn: SCREENS.SignIn,
  verifyEmail: SCREENS.VerifyEmail,
  premium: SCREENS.Paywall,
};

/** Leads through Sign-in, Verify Email and the Paywall, as far as needed, to the chapter asked for. */
export const useAccessFlow = () => {
  const navigation = useAppNavigation();
  const { account, book } = useStores();

  return useMemo(() => {
    const toChapter = (index: number, move: 'push' | 'replace') => {
      // From a screen that was left during a wait, `replace` would take the place of the tabs.
      if (!navigation.isFocused()) return;
      const isWritten = chapterOf(book.draft, index) !== undefined;
      const step = isWritten || index === 1 ? null : account.missingStep;
      if (step) return navigation[move](STEP_SCREENS[step], { chapter: index });
      if (!isWritten) void book.write([index]);
      navigation[move](SCREENS.Chapter, { index });
    };

    const finishStep = (chapter: number | undefined) => {
      if (chapter) toChapter(chapter, 'replace');
      else if (navigation.isFocused()) navigation.goBack();
    };

    return { toChapter, finishStep };
  }, [navigation, account, book]);
};
