import { formatArc, type Highlight, type IsoDate } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { AppText, Column, Row } from '../../../components';
import { isTimed } from '../../../helpers/calendar/events';
import { stayOf } from '../../../helpers/calendar/stay';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { StayTrack } from './StayTrack';

export type StayProps = { highlight: Highlight; date: IsoDate };

type StopProps = { name: string; when: string; align: 'left' | 'center' | 'right' };

/** The start–exact–end line of a highlight, filled as far as `date`. */
export const StayLine = ({ highlight, date }: StayProps) => {
  const { t } = useTranslation();
  const { dates, wording } = useLocale();
  const { from, to, peakShare, passedShare } = stayOf(highlight, date);
  const turnsBack = highlight.orb > 0;
  const peak = (highlight.approximate && 'around') || (turnsBack && 'closest') || 'exact';
  const peakDate = dates.shortFrom(highlight.date, date);
  const peakTime = isTimed(highlight)
    ? t('calendar.dateAndTime', { date: peakDate, time: dates.zoneTime(highlight) })
    : peakDate;

  return (
    <Column $gap={4}>
      <StayTrack peakShare={peakShare} passedShare={passedShare} />
      <Row $gap={4} $isTop>
        <Stop name={t('calendar.stay.start')} when={dates.shortFrom(from, date)} align="left" />
        <View style={{ flexGrow: peakShare }} />
        <Stop name={t(`calendar.stay.${peak}`)} when={peakTime} align="center" />
        <View style={{ flexGrow: 1 - peakShare }} />
        <Stop name={t('calendar.stay.end')} when={dates.shortFrom(to, date)} align="right" />
      </Row>
      {turnsBack && (
        <AppText variant="caption" tone="muted">
          {t('calendar.stay.turnsBack', {
            body: wording.pointName(highlight.transiting),
            arc: formatArc(highlight.orb),
          })}
        </AppText>
      )}
    </Column>
  );
};

const Stop = ({ name, when, align }: StopProps) => (
  <Shrinking accessible>
    <AppText variant="small" tone="muted" style={{ textAlign: align }}>
      {name}
    </AppText>
    <AppText
      variant="label"
      tone={align === 'center' ? 'primary' : 'text'}
      style={{ textAlign: align }}
    >
      {when}
    </AppText>
  </Shrinking>
);

const Shrinking = styled.View`
  flex-shrink: 1;
`;
