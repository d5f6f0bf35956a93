import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, ListCard, ListRow, Notice } from '../../../components';
import { useLastExportText } from '../../../helpers/hooks/data/useLastExportText';
import { useDestinations } from '../../../helpers/hooks/useDestinations';
import { useLocale } from '../../../helpers/hooks/useLocale';
import type { DateRange } from '../../../navigation/types';

type NoteListHeaderProps = { count: number; range?: DateRange; isSearching: boolean };

export const NoteListHeader = observer(({ count, range, isSearching }: NoteListHeaderProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const go = useDestinations();
  const lastExport = useLastExportText();

  if (range) {
    return (
      <Notice
        icon="calendar"
        text={t('notes.range', { from: dates.full(range.from), to: dates.full(range.to) })}
        action={{ label: t('notes.showAll'), onPress: () => go.notes() }}
      />
    );
  }
  if (isSearching) {
    return (
      <Count variant="caption" tone="muted" aria-live="polite">
        {count > 0 ? t('notes.count', { count }) : null}
      </Count>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="share"
        title={t('notes.count', { count })}
        subtitle={lastExport}
        onPress={go.data}
      />
    </ListCard>
  );
});

const Count = styled(AppText)`
  margin: 0 4px;
`;
