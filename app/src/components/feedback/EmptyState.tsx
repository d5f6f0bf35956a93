import { styled } from 'styled-components/native';

import { Button, type ButtonProps } from '../buttons/Button';
import { Column } from '../layouts/Boxes';
import { AppText, Heading } from '../typography/AppText';
import { Icon, Medallion, type IconName } from '../typography/Icon';
import { Spinner } from './Spinner';

type EmptyStateProps = { icon: IconName; title: string; text: string; action?: ButtonProps };

export const EmptyState = ({ icon, title, text, action }: EmptyStateProps) => (
  <Middle $gap={12} $isCentered>
    <Medallion size={64}>
      <Icon name={icon} size={26} tone="primary" />
    </Medallion>
    <Heading isCentered>{title}</Heading>
    <AppText tone="muted" isCentered>
      {text}
    </AppText>
    {action && <Button kind="secondary" {...action} />}
  </Middle>
);

export const Loading = () => (
  <Middle>
    <Spinner size="large" />
  </Middle>
);

const Middle = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: 32px 24px;
`;
