import type { BirthDetails } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { AppText, FailureNotice, Footnote, Notice } from '../../components';
import { splitPlaceName } from '../../helpers/birth/birthForm';
import type { useCalendar } from '../../helpers/hooks/calendar/useCalendar';
import { CalendarActions } from './components/CalendarActions';
import { DayPanel } from './components/DayPanel';
import { InEffect } from './components/InEffect';
import { MonthCard } from './components/MonthCard';
import { Shortcuts } from './components/Shortcuts';

type CalendarViewProps = ReturnType<typeof useCalendar> & { birth: BirthDetails };

export const CalendarView = (props: CalendarViewProps) => {
  const { t } = useTranslation();
  const { date, today, birth } = props;
  const events = props.opened?.events;

  return (
    <>
      <Shortcuts {...props} />
      <MonthCard {...props} events={events} />
      <DayPanel
        date={date}
        zone={birth.tz}
        isToday={date === today}
        events={events}
        status={<MissingMonth {...props} />}
      />
      {events && <InEffect events={events} date={date} />}
      <CalendarActions {...props} />
      <Footnote
        icon="clock"
        text={t('calendar.zone', { place: splitPlaceName(birth.placeName).town })}
      />
    </>
  );
};

const MissingMonth = ({ opened, isOnline, onRetry }: CalendarViewProps) => {
  const { t } = useTranslation();
  // A stored month may be a moment away, and must not flash a message first.
  if (!opened) return null;
  if (!isOnline) return <Notice kind="caution" icon="wifi-off" text={t('calendar.day.offline')} />;
  if (opened.failure) return <FailureNotice failure={opened.failure} onRetry={onRetry} />;
  return <AppText tone="muted">{t('calendar.day.loading')}</AppText>;
};
