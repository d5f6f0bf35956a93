import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../../constants/theme';
import { useBackKey } from '../../helpers/hooks/useBackKey';
import { useStores } from '../../store/StoresContext';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layouts/Boxes';
import { AppText, Heading } from '../typography/AppText';
import {
  Backdrop,
  Container,
  FocusedTitle,
  Handle,
  PeekBackdrop,
  Surface,
  UNSPOKEN,
} from './SheetParts';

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
  const { ui } = useStores();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const dismiss = () => sheet.current?.dismiss();

  useBackKey(dismiss);
  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      sheet.current?.present();
      return () => sheet.current?.dismiss();
    }, []),
  );
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    sheet.current?.collapse();
  }, [title]);
  useEffect(() => {
    ui.countSheet(1);
    return () => ui.countSheet(-1);
  }, [ui]);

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
      containerComponent={Container}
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
            <FocusedTitle key={title}>
              <Heading>{title}</Heading>
              {subtitle ? (
                <AppText variant="label" tone={subtitleTone}>
                  {subtitle}
                </AppText>
              ) : null}
            </FocusedTitle>
            <IconButton icon="x" fill="rule" label={t('common.close')} onPress={dismiss} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
