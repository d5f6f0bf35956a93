import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Column, Row } from '../../../components';
import { Mark } from './Mark';

const KINDS = ['major', 'passing', 'note', 'newMoon', 'fullMoon', 'lunarReturn'] as const;

export const Legend = memo(() => {
  const { t } = useTranslation();
  // Silent, since each cell says its own marks aloud.
  return (
    <Ruled $gap={0} $wraps aria-hidden>
      {KINDS.map((kind) => (
        <Entry key={kind} $gap={5}>
          <Slot $isCentered>
            <Mark kind={kind} />
          </Slot>
          <AppText variant="small" tone="muted">
            {t(`calendar.marks.${kind}`)}
          </AppText>
        </Entry>
      ))}
    </Ruled>
  );
});

const Ruled = styled(Row)`
  margin: 2px 16px 0;
  padding-top: 4px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.rule};
`;

const Entry = styled(Row)`
  min-width: 32%;
  padding: 6px 0 0 4px;
`;

const Slot = styled(Column)`
  width: 14px;
`;
