import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';

import { RADIUS } from '../../constants/theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Column } from '../layouts/Boxes';
import { Layer } from '../layouts/Layer';
import { AppText, Heading } from '../typography/AppText';

type DialogProps = {
  title: string;
  onClose: () => void;
  message?: string;
  actions?: ButtonProps[];
  closeLabel?: string;
  children?: ReactNode;
};

/** Shown while mounted. */
export const Dialog = ({
  title,
  message,
  actions = [],
  closeLabel,
  onClose,
  children,
}: DialogProps) => {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Layer label={title} onClose={onClose}>
      <Scrim>
        <Panel keyboardShouldPersistTaps="handled">
          <Content $gap={14}>
            <Heading>{title}</Heading>
            {message ? <AppText tone="muted">{message}</AppText> : null}
            {children}
            <Column $gap={8}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button kind="quiet" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            </Column>
          </Content>
        </Panel>
      </Scrim>
    </Layer>
  );
};

const Scrim = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.ScrollView`
  flex-grow: 0;
  width: 90%;
  max-width: 360px;
  max-height: 84%;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Content = styled(Column)`
  padding: 22px 20px 12px;
`;
