import type { DaySky } from '@sonaluna/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Badge,
  Card,
  Column,
  Disclaimer,
  Fill,
  Heading,
  Row,
  Scroller,
} from '../../../components';
import { NoteEditor } from '../../../components/notes/NoteEditor';
import { Toggle } from '../../../components/transits/Toggle';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { DayTransits } from './DayTransits';
import { Prompt } from './Prompt';

/** Worded here and not by the server, so that a stored week follows a change of language. */
export const DayPage = memo(({ day, isToday }: { day: DaySky; isToday: boolean }) => {
  const { t } = useTranslation();
  const { dates, wording } = useLocale();
  const [isExplained, setIsExplained] = useState(false);
  const { prompts, explanation } = wording.dayWords(day);
  const [lead] = day.transits;

  return (
    <Scroller isInTabs>
      <Card $gap={14}>
        <Row $isTop>
          <Fill>
            <Heading variant="strong">{dates.heading(day.date)}</Heading>
            <AppText variant="label" tone="gold">
              {wording.placementTitle('moon', day.moonSign)}
            </AppText>
          </Fill>
          {isToday && <Badge label={t('calendar.today')} />}
        </Row>
        <AppText variant="hero">
          {lead ? wording.transitHeadline(lead) : t('calendar.day.quiet')}
        </AppText>
        <DayTransits transits={day.transits} />
        <Column $gap={10}>
          <AppText variant="overline" tone="muted" role="heading" aria-level={3}>
            {t('week.prompts')}
          </AppText>
          {prompts.map((prompt) => (
            <Prompt key={prompt} text={prompt} />
          ))}
        </Column>
        <Toggle label={t('week.explanation')} isOpen={isExplained} onChange={setIsExplained} />
        {isExplained && (
          <>
            <AppText>{explanation}</AppText>
            <AppText variant="caption" tone="muted">
              {t('week.terms')}
            </AppText>
          </>
        )}
        <NoteEditor date={day.date} source="week" />
      </Card>
      <Disclaimer />
    </Scroller>
  );
});
