import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../constants/theme';
import { Page } from './Boxes';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ScrollerRef = KeyboardAwareScrollViewRef;

type ScrollerProps = { children: ReactNode; scrollRef?: Ref<ScrollerRef>; isInTabs?: boolean };

// Room under the caret for a field's counter or error.
const KEYBOARD_CLEARANCE = 72;

/** A padded column that scrolls, and keeps the line being typed above the keyboard. */
export const Scroller = ({ children, scrollRef, isInTabs }: ScrollerProps) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 14,
        paddingHorizontal: GUTTER,
        paddingTop: 4,
        paddingBottom: 24 + (isInTabs ? 0 : bottom),
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

/** A header over scrolling content. A list or a pager composes `Page` and `ScreenHeader` itself. */
export const Screen = ({ children, scrollRef, ...header }: ScreenHeaderProps & ScrollerProps) => (
  <Page>
    <ScreenHeader {...header} />
    <Scroller scrollRef={scrollRef} isInTabs={header.isInTabs}>
      {children}
    </Scroller>
  </Page>
);
