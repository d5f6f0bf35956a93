import { HIGHLIGHT_ORB } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { PointMedallion } from '../../../components/chart/PointMedallion';
import { ExpandingRow } from '../../../components/transits/ExpandingRow';
import { TransitMeaning } from '../../../components/transits/TransitMeaning';
import { isMajor, isTimed } from '../../../helpers/calendar/events';
import { stayOf } from '../../../helpers/calendar/stay';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { StayLine, type StayProps } from './StayLine';

/** A highlight as seen from `date`: on its own day, or on another while it is in effect. */
export const HighlightRow = (props: StayProps) => {
  const { highlight, date } = props;
  const { t } = useTranslation();
  const { dates, wording } = useLocale();
  const { to, days } = stayOf(highlight, date);
  const isItsDay = highlight.date === date;
  const when = isItsDay
    ? isTimed(highlight) && dates.zoneTime(highlight)
    : t('calendar.day.until', { date: dates.shortFrom(to, date) });

  const gist = (
    <>
      <AppText variant="reading">{wording.transitPrompt(highlight)}</AppText>
      <StayLine {...props} />
    </>
  );

  return (
    <ExpandingRow
      leading={<PointMedallion point={highlight.transiting} />}
      title={wording.transitTitle(highlight)}
      subtitle={[when, wording.transitHeadline(highlight)].filter(Boolean).join(' · ')}
      summary={isItsDay && isMajor(highlight) && gist}
    >
      {gist}
      <AppText variant="caption" tone="muted">
        {t('calendar.stay.length', { count: days, orb: HIGHLIGHT_ORB })}
      </AppText>
      <TransitMeaning transit={highlight} />
    </ExpandingRow>
  );
};
