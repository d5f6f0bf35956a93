import type { Transit } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../helpers/hooks/useLocale';
import { PlacementChip } from '../chart/PlacementChip';
import { Column } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';

/** What a transit means, and the way to the natal placement that it touches. */
export const TransitMeaning = ({ transit }: { transit: Transit }) => {
  const { t } = useTranslation();
  const { wording } = useLocale();

  return (
    <Column $gap={4}>
      <AppText>{wording.transitText(transit)}</AppText>
      {transit.approximate && (
        <AppText variant="caption" tone="muted">
          {t('calendar.approximate')}
        </AppText>
      )}
      <PlacementChip body={transit.natal} />
    </Column>
  );
};
