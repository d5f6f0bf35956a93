import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../buttons/Touchable';
import { Column, Fill } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';

type ExpandingRowProps = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Under the row while it is closed. */
  summary?: ReactNode;
  children: ReactNode;
};

export const ExpandingRow = ({
  leading,
  title,
  subtitle,
  summary,
  children,
}: ExpandingRowProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const below = isOpen ? children : summary;

  return (
    <Column>
      <Line aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        {leading}
        <Fill>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </Fill>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Line>
      {below ? <Below $gap={10}>{below}</Below> : null}
    </Column>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 56px;
  padding: 8px 0;
`;

const Below = styled(Column)`
  padding-bottom: 12px;
`;
