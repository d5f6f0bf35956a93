import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS, type Tone } from '../../constants/theme';
import { useBackKey } from '../../helpers/hooks/useBackKey';
import { IconButton } from '../buttons/IconButton';
import { Column, Fill, Row } from '../layouts/Boxes';
import { AppText, Heading } from '../typography/AppText';

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  subtitle?: string;
  subtitleTone?: Tone;
  leading?: ReactNode;
  /**
   * Opens this far, in points or as a share of the screen, leaves what is above it lit and
   * tappable, and can be pulled up. Otherwise the sheet fits its content.
   */
  peek?: number | `${number}%`;
};

const TALLEST = 0.88;

/** Shown while mounted. Android's back button closes it, and so does leaving its screen. */
export const Sheet = ({
  title,
  subtitle,
  subtitleTone = 'gold',
  leading,
  peek,
  onClose,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isInView = useIsFocused();
  const sheet = useRef<BottomSheetModal>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const dismiss = () => sheet.current?.dismiss();

  useBackKey(dismiss);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.[isInView ? 'present' : 'dismiss']();
  }, [isInView]);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    sheet.current?.collapse();
  }, [title]);

  // The library's own labels are English, and would fold the whole sheet into one spoken element.
  return (
    <BottomSheetModal
      ref={sheet}
      // An unmounted sheet still slides out, and must not then close its successor.
      onDismiss={() => sheet.current && onClose()}
      stackBehavior="push"
      topInset={top}
      enableDynamicSizing={!peek}
      snapPoints={peek ? [peek, `${TALLEST * 100}%`] : undefined}
      maxDynamicContentSize={height * TALLEST}
      containerComponent={Layer}
      backdropComponent={peek ? PeekBackdrop : Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      {...UNSPOKEN}
    >
      <BottomSheetScrollView
        ref={scroller}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 24 }}
      >
        <Column
          $gap={14}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          // A mouse wheel cannot drag, and a sheet scrolls only once it is fully open.
          {...{ onWheel: () => sheet.current?.expand() }}
        >
          <Row $gap={12}>
            {leading}
            <Titles key={title} ref={takeFocus} accessible tabIndex={-1}>
              <Heading>{title}</Heading>
              {subtitle ? (
                <AppText variant="label" tone={subtitleTone}>
                  {subtitle}
                </AppText>
              ) : null}
            </Titles>
            <IconButton icon="x" fill="rule" label={t('common.close')} onPress={dismiss} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const UNSPOKEN = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** Brings a screen reader, or the keyboard, from the tapped row to the sheet. */
const takeFocus = (view: View | null) => {
  if (!view) return;
  if (Platform.OS === 'web') (view as unknown as HTMLElement).focus({ preventScroll: true });
  else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
};

// VoiceOver skips only the siblings of a modal view, so this must be the outermost one.
const Layer = ({ children }: PropsWithChildren) => (
  <View accessibilityViewIsModal style={styles.layer}>
    {children}
  </View>
);

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    {...UNSPOKEN}
    disappearsOnIndex={-1}
    appearsOnIndex={0}
    opacity={0.4}
  />
);

const PeekBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    {...UNSPOKEN}
    disappearsOnIndex={0}
    appearsOnIndex={1}
    opacity={0.4}
  />
);

const Surface = ({ style }: Pick<BottomSheetBackdropProps, 'style'>) => <Rounded style={style} />;

const Handle = () => <Grip />;

// The web build honours `box-none` only in a style sheet.
const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

const Titles = styled(Fill)`
  outline-width: 0;
  outline-style: solid;
`;

const Rounded = styled.View.attrs(({ theme }) => ({
  style: { boxShadow: `0 8px 32px ${theme.colors.scrim}` },
}))`
  border-top-left-radius: ${RADIUS.card}px;
  border-top-right-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Grip = styled.View`
  align-self: center;
  width: 38px;
  height: 4px;
  margin: 9px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
`;
