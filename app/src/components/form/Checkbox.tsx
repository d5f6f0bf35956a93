import { styled } from 'styled-components/native';

import { TOUCH_TARGET } from '../../constants/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export const Checkbox = ({ label, isChecked, onChange }: CheckboxProps) => (
  <Line role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
    <Box $isChecked={isChecked}>
      {isChecked && <Icon name="check" size={17} tone="onPrimary" />}
    </Box>
    <AppText>{label}</AppText>
  </Line>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
  padding: 0 4px;
`;

const Box = styled.View<{ $isChecked: boolean }>`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: 7px;
  border-width: 1.5px;
  border-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'muted']};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : 'transparent')};
`;
