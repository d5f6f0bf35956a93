import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { GUTTER, TOUCH_TARGET } from '../../constants/theme';
import { useDestinations } from '../../helpers/hooks/useDestinations';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../typography/AppText';
import { Fill, Row } from './Boxes';

export type ScreenHeaderProps = {
  title: string;
  /** Inside the tabs the header leads to Profile, and the tab bar clears the home bar. */
  isInTabs?: boolean;
  hasBack?: boolean;
};

const LONG_TITLE_CHARACTERS = 16;

export const ScreenHeader = ({
  title,
  isInTabs = false,
  hasBack = !isInTabs,
}: ScreenHeaderProps) => {
  const { t } = useTranslation();
  const go = useDestinations();
  const { top } = useSafeAreaInsets();

  return (
    <Bar $gap={0} $top={top} $hasBack={hasBack}>
      {hasBack && (
        <IconButton icon="chevron-left" size={26} label={t('common.back')} onPress={go.back} />
      )}
      <Fill>
        <AppText
          variant={title.length > LONG_TITLE_CHARACTERS ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </Fill>
      {isInTabs && (
        <IconButton icon="user" fill="card" label={t('profile.title')} onPress={go.profile} />
      )}
    </Bar>
  );
};

const Bar = styled(Row)<{ $top: number; $hasBack: boolean }>`
  min-height: ${TOUCH_TARGET}px;
  margin: ${({ $top }) => $top + 10}px ${GUTTER}px 6px
    ${({ $hasBack }) => ($hasBack ? 4 : GUTTER + 4)}px;
`;
