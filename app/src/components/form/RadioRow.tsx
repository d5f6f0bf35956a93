import { styled } from 'styled-components/native';

import { TOUCH_TARGET } from '../../constants/theme';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Fill } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';

type RadioRowProps = TouchableProps & { title: string; subtitle?: string; isChosen: boolean };

export const RadioRow = ({ title, subtitle, isChosen, ...props }: RadioRowProps) => (
  <Line role="radio" aria-checked={isChosen} {...props}>
    <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'primary' : 'muted'} />
    <Fill>
      <AppText variant="strong">{title}</AppText>
      {subtitle ? (
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Fill>
  </Line>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_TARGET}px;
  padding: 11px 0;
`;
