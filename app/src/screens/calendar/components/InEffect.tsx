import type { CalendarEvent, IsoDate } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeading } from '../../../components';
import { aspectKey, stillInEffect } from '../../../helpers/calendar/events';
import { HighlightRow } from './HighlightRow';

type InEffectProps = { events: CalendarEvent[]; date: IsoDate };

export const InEffect = ({ events, date }: InEffectProps) => {
  const { t } = useTranslation();
  const highlights = stillInEffect(events, date);
  if (highlights.length === 0) return null;

  return (
    <>
      <SectionHeading>{t('calendar.day.inEffect')}</SectionHeading>
      <ListCard>
        {highlights.map((highlight) => (
          <HighlightRow key={aspectKey(highlight)} highlight={highlight} date={date} />
        ))}
      </ListCard>
    </>
  );
};
