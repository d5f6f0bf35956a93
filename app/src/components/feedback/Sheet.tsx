import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { useBackKey } from '../../helpers/hooks/useBackKey';
import { IconButton } from '../buttons/IconButton';
import { Column, Fill, Row } from '../layouts/Boxes';
import { AppText, Heading } from '../typography/AppText';

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Opens this far, as a share of the screen, and can be pulled up. Otherwise it fits its content. */
  peek?: `${number}%`;
};

const TALLEST = 0.88;

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.25}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

/** Shown while mounted. Android's back button closes it. */
export const Sheet = ({ title, subtitle, leading, peek, onClose, children }: SheetProps) => {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheetModal>(null);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => sheet.current?.dismiss();

  useEffect(() => sheet.current?.present(), []);
  useBackKey(dismiss);

  // The library's own labels are English, and would fold the whole sheet into one spoken element.
  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      topInset={top}
      enableDynamicSizing={!peek}
      snapPoints={peek && [peek, `${TALLEST * 100}%`]}
      maxDynamicContentSize={height * TALLEST}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 24 }}
      >
        <Column
          $gap={14}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismiss}
        >
          <Row $gap={12}>
            {leading}
            <Fill>
              <Heading>{title}</Heading>
              {subtitle ? (
                <AppText variant="label" tone="gold">
                  {subtitle}
                </AppText>
              ) : null}
            </Fill>
            <IconButton icon="x" fill="rule" label={t('common.close')} onPress={dismiss} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const Surface = ({ style }: Pick<BottomSheetBackdropProps, 'style'>) => <Rounded style={style} />;

const Handle = () => <Grip />;

const Rounded = styled.View`
  border-top-left-radius: ${RADIUS.card}px;
  border-top-right-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Grip = styled.View`
  align-self: center;
  width: 38px;
  height: 4px;
  margin: 10px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
`;
