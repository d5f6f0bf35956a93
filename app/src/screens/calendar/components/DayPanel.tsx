import type { CalendarEvent, IsoDate } from '@sonaluna/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Divided, Fill, Heading, Row } from '../../../components';
import { NoteEditor } from '../../../components/notes/NoteEditor';
import { aspectKey, eventsOn, isMajor } from '../../../helpers/calendar/events';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { HighlightRow } from './HighlightRow';
import { PhaseRow } from './PhaseRow';
import { ReturnCard } from './ReturnCard';

type DayPanelProps = {
  date: IsoDate;
  zone: string;
  isToday: boolean;
  events: CalendarEvent[] | undefined;
  /** Stands in for the events while the month has none. */
  status: ReactNode;
};

export const DayPanel = ({ date, zone, isToday, events, status }: DayPanelProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { lunarReturn, phase, highlights } = eventsOn(events ?? [], date);
  const hasRows = Boolean(phase) || highlights.length > 0;
  const badge = isToday
    ? t('calendar.today')
    : highlights.some(isMajor) && t('calendar.marks.major');

  return (
    <Card $gap={8}>
      <Row>
        <Fill>
          <Heading>{dates.heading(date)}</Heading>
        </Fill>
        {badge ? <Badge label={badge} /> : null}
      </Row>
      {!events && status}
      {events && !lunarReturn && !hasRows && (
        <AppText tone="muted">{t('calendar.day.quiet')}</AppText>
      )}
      {lunarReturn && <ReturnCard lunarReturn={lunarReturn} zone={zone} />}
      {hasRows && (
        <Divided>
          {highlights.map((highlight) => (
            <HighlightRow
              key={aspectKey(highlight) + highlight.utc}
              highlight={highlight}
              date={date}
            />
          ))}
          {phase && <PhaseRow key={phase.utc} phase={phase} />}
        </Divided>
      )}
      <NoteEditor date={date} source="calendar" />
    </Card>
  );
};
