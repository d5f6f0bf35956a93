import { styled } from 'styled-components/native';

import { TOUCH_TARGET, type Tone } from '../../constants/theme';
import { AppText } from '../typography/AppText';
import { Icon, type IconName } from '../typography/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type TextLinkProps = Omit<TouchableProps, 'onPress'> & {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  tone?: Tone;
};

/** A small action that lines up with the text above it. */
export const TextLink = ({ label, onPress, icon, tone = 'primary', ...props }: TextLinkProps) => (
  <Line onPress={() => void onPress()} {...props}>
    {icon && <Icon name={icon} size={15} tone={tone} />}
    <AppText variant="label" tone={tone}>
      {label}
    </AppText>
  </Line>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: 6px;
  min-width: ${TOUCH_TARGET}px;
  max-width: 100%;
  min-height: ${TOUCH_TARGET}px;
`;
