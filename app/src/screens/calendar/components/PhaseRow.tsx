import type { MoonPhase } from '@sonaluna/domain';

import { AppText, Medallion } from '../../../components';
import { ExpandingRow } from '../../../components/transits/ExpandingRow';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { Mark } from './Mark';

export const PhaseRow = ({ phase }: { phase: MoonPhase }) => {
  const { kind, sign } = phase;
  const { dates, wording } = useLocale();
  return (
    <ExpandingRow
      leading={
        <Medallion tint="goldTint">
          <Mark kind={kind} size={18} />
        </Medallion>
      }
      title={wording.moonPhaseTitle(kind, sign)}
      subtitle={`${dates.zoneTime(phase)} · ${wording.moonPhasePrompt(kind)}`}
    >
      <AppText>{wording.moonPhaseText(kind)}</AppText>
    </ExpandingRow>
  );
};
