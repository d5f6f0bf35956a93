import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';

/** The library's own labels are English, and would fold the whole sheet into one spoken element. */
export const UNSPOKEN = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const backdropFrom = (index: number) => (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    {...UNSPOKEN}
    appearsOnIndex={index}
    disappearsOnIndex={index - 1}
    opacity={0.4}
  />
);

export const Backdrop = backdropFrom(0);
export const PeekBackdrop = backdropFrom(1);

/** VoiceOver skips only the siblings of a modal view, so the outermost view is the modal one. */
export const Container = ({ children }: PropsWithChildren) => (
  <View accessibilityViewIsModal style={styles.container}>
    {children}
  </View>
);

export const Surface = ({ style }: Pick<ViewProps, 'style'>) => {
  const { raised, scrim } = useTheme().colors;
  return (
    <View
      style={[
        style,
        styles.surface,
        { backgroundColor: raised, boxShadow: `0 10px 28px ${scrim}` },
      ]}
    />
  );
};

export const Handle = () => <Grip />;

/** Draws a screen reader to itself; on the web it borrows the keyboard's focus. */
export const FocusedTitle = ({ children }: PropsWithChildren) => {
  const view = useRef<View & HTMLElement>(null);

  useEffect(() => {
    if (!view.current) return;
    if (Platform.OS !== 'web')
      return AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    const opener = document.activeElement as HTMLElement | null;
    view.current.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);

  return (
    <View ref={view} accessible tabIndex={0} style={styles.title}>
      {children}
    </View>
  );
};

// The web build honours `box-none` only in a style sheet.
const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  surface: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});

const Grip = styled.View`
  align-self: center;
  width: 38px;
  height: 4px;
  margin: 9px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
`;
