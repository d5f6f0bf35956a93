import { formatArc, type Transit } from '@sonaluna/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Divided } from '../../../components';
import { PointMedallion } from '../../../components/chart/PointMedallion';
import { ExpandingRow } from '../../../components/transits/ExpandingRow';
import { Toggle } from '../../../components/transits/Toggle';
import { TransitMeaning } from '../../../components/transits/TransitMeaning';
import { aspectKey } from '../../../helpers/calendar/events';
import { useLocale } from '../../../helpers/hooks/useLocale';

const SHOWN_AT_FIRST = 3;

export const DayTransits = ({ transits }: { transits: Transit[] }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (transits.length === 0) return null;

  return (
    <Column $gap={2}>
      <AppText variant="overline" tone="muted" role="heading" aria-level={3}>
        {t('week.transits')}
      </AppText>
      <Divided>
        {(showsAll ? transits : transits.slice(0, SHOWN_AT_FIRST)).map((transit) => (
          <TransitRow key={aspectKey(transit)} transit={transit} />
        ))}
      </Divided>
      {transits.length > SHOWN_AT_FIRST && (
        <Toggle
          label={showsAll ? t('week.showFewer') : t('week.showAll', { count: transits.length })}
          isOpen={showsAll}
          onChange={setShowsAll}
        />
      )}
    </Column>
  );
};

const TransitRow = ({ transit }: { transit: Transit }) => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const { transiting, natal, orb, approximate } = transit;
  const closeness = (approximate && 'approximate') || (orb === 0 && 'exact') || 'near';

  // Most of a day's transits are the Moon's, so the natal body tells those apart.
  return (
    <ExpandingRow
      leading={<PointMedallion point={transiting === 'moon' ? natal : transiting} />}
      title={wording.transitTitle(transit)}
      subtitle={t(`week.orb.${closeness}`, { arc: formatArc(orb) })}
    >
      <TransitMeaning transit={transit} />
    </ExpandingRow>
  );
};
