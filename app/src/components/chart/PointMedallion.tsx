import type { ChartPoint } from '@sonaluna/domain';

import { Medallion } from '../typography/Icon';
import { Glyph } from './Glyph';
import { pointTone } from './tones';

const GLYPH_SHARE = 0.56;

export const PointMedallion = ({ point, size = 36 }: { point: ChartPoint; size?: number }) => (
  <Medallion size={size} tint={`${pointTone(point)}Tint`}>
    <Glyph name={point} size={Math.round(size * GLYPH_SHARE)} tone={pointTone(point)} />
  </Medallion>
);
