import type { LunarReturn } from '@sonaluna/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Crescent, Fill, Row } from '../../../components';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { deviceDate, isDeviceClock, zoneLabel } from '../../../helpers/utils/dates';

type ReturnHeadingProps = {
  lunarReturn: LunarReturn;
  zone: string;
  subtitle: string;
  children?: ReactNode;
};

/** When a return happens: at the birthplace, and on the device's clock where that differs. */
export const ReturnHeading = ({ lunarReturn, zone, subtitle, children }: ReturnHeadingProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { date, utc, approximate } = lunarReturn;
  const deviceTime =
    deviceDate(utc) === date
      ? dates.time(utc)
      : t('calendar.dateAndTime', { date: dates.short(deviceDate(utc)), time: dates.time(utc) });

  return (
    <Row $gap={12} $isTop>
      <Ring>
        <Crescent size={20} />
      </Ring>
      <Fill $gap={1}>
        {approximate ? (
          <AppText variant="strong">
            {t('calendar.return.around', { date: dates.dayMonth(date) })}
          </AppText>
        ) : (
          <AppText variant="strong">
            {t('calendar.return.at', { time: dates.zoneTime(lunarReturn) })}{' '}
            <AppText variant="caption" tone="muted">
              {zoneLabel(lunarReturn, zone)}
            </AppText>
          </AppText>
        )}
        {!approximate && !isDeviceClock(lunarReturn) && (
          <AppText variant="caption" tone="gold">
            {t('calendar.return.onDevice', { time: deviceTime })}
          </AppText>
        )}
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
        {children}
      </Fill>
    </Row>
  );
};

const Ring = styled.View`
  padding: 8px;
  border-radius: 20px;
  border-width: 1.5px;
  border-color: ${({ theme }) => theme.colors.gold};
`;
