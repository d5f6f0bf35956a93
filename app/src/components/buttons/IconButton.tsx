import { styled } from 'styled-components/native';

import { RADIUS, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { Icon, type IconName } from '../typography/Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  size?: number;
  tone?: Tone;
  fill?: Tone;
  isDisabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  size,
  tone,
  fill,
  isDisabled,
}: IconButtonProps) => (
  <Round $fill={fill} aria-label={label} disabled={isDisabled} onPress={() => void onPress()}>
    <Icon name={icon} size={size} tone={tone} />
  </Round>
);

const Round = styled(Touchable)<{ $fill: Tone | undefined }>`
  width: ${TOUCH_TARGET}px;
  height: ${TOUCH_TARGET}px;
  border-radius: ${RADIUS.pill}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;
