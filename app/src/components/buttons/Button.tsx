import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { TOUCH_TARGET, type Tone } from '../../constants/theme';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  secondary: { fill: 'primaryTint', tone: 'primary' },
  danger: { fill: 'dangerTint', tone: 'danger' },
  quiet: { fill: undefined, tone: 'primary' },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) => {
  const { fill, tone } = KINDS[kind];
  const { colors } = useTheme();
  return (
    <Pill
      $fill={fill}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant={fill ? 'button' : 'strong'} tone={tone} isCentered>
        {label}
      </AppText>
    </Pill>
  );
};

const Pill = styled(Touchable)<{ $fill: Tone | undefined }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({ $fill }) => ($fill ? 54 : TOUCH_TARGET)}px;
  padding: 8px ${({ $fill }) => ($fill ? 20 : 8)}px;
  border-radius: 27px;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;
