import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Fill } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon, Medallion, type IconName } from '../typography/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<TouchableProps, 'onPress'> & {
  title: string;
  onPress: () => unknown;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** Before the chevron. */
  trailing?: ReactNode;
  isDanger?: boolean;
};

export const ListRow = ({
  title,
  onPress,
  subtitle,
  icon,
  leading,
  trailing,
  isDanger,
  ...props
}: ListRowProps) => (
  <Line onPress={() => void onPress()} {...props}>
    {icon ? (
      <Medallion tint={isDanger ? 'dangerTint' : 'primaryTint'}>
        <Icon name={icon} size={17} tone={isDanger ? 'danger' : 'primary'} />
      </Medallion>
    ) : (
      leading
    )}
    <Fill>
      <AppText variant="strong" tone={isDanger ? 'danger' : 'text'}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Fill>
    {trailing}
    <Icon name="chevron-right" size={18} tone="muted" />
  </Line>
);

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0;
`;
