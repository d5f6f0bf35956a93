import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Column, Icon, Row } from '../../../components';
import { RADIUS } from '../../../constants/theme';
import { useUpcomingTime } from '../../../helpers/hooks/useUpcomingTime';
import { formatCountdown } from '../../../helpers/utils/dates';
import { useStores } from '../../../store/StoresContext';

export const Countdown = observer(() => {
  const { t } = useTranslation();
  const { secondsLeft, endsAt } = useStores().cooldown;
  const describeTime = useUpcomingTime();
  if (secondsLeft === 0) return null;

  return (
    <Pill $gap={12} role="timer" accessible>
      <Icon name="clock" size={18} tone="muted" />
      <Lines>
        <Digits variant="strong">
          {t('dreams.nextIn', { countdown: formatCountdown(secondsLeft) })}
        </Digits>
        <AppText variant="caption" tone="muted">
          {t('dreams.nextAt', { when: describeTime(endsAt) })}
        </AppText>
      </Lines>
    </Pill>
  );
});

const Pill = styled(Row)`
  align-self: center;
  max-width: 100%;
  padding: 8px 22px 8px 16px;
  border-radius: ${RADIUS.pill}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.rule};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Lines = styled(Column)`
  flex-shrink: 1;
`;

const Digits = styled(AppText)`
  font-variant: tabular-nums;
`;
