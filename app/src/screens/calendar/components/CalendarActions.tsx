import { useTranslation } from 'react-i18next';

import { FailureNotice, ListCard, ListRow } from '../../../components';
import type { IsoMonth } from '../../../helpers/calendar/months';
import { useCalendarFile } from '../../../helpers/hooks/calendar/useCalendarFile';
import { useDestinations } from '../../../helpers/hooks/useDestinations';

export const CalendarActions = ({ month, isOnline }: { month: IsoMonth; isOnline: boolean }) => {
  const { t } = useTranslation();
  const go = useDestinations();
  const file = useCalendarFile(month);

  return (
    <>
      <ListCard>
        <ListRow icon="edit-3" title={t('calendar.allNotes')} onPress={() => go.notes()} />
        <ListRow
          icon="share"
          title={t('calendar.share.title')}
          subtitle={isOnline ? file.contents : t('calendar.share.offline')}
          disabled={!isOnline || file.isBusy}
          aria-busy={file.isBusy}
          onPress={file.run}
        />
      </ListCard>
      <FailureNotice failure={file.failure} onRetry={file.run} />
    </>
  );
};
