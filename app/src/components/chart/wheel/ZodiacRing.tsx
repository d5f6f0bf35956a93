import { elementOf, SIGN_DEGREES, SIGNS } from '@sonaluna/domain';
import { useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { RADII, sectorPath, spokePath, type Projection } from '../../../helpers/wheel/geometry';
import { GlyphPath } from '../Glyph';
import type { LayerProps } from './layer';

const ticksPath = (at: Projection, everyDegrees: number, length: number) =>
  Array.from({ length: 360 / everyDegrees }, (_, index) =>
    spokePath(at, index * everyDegrees, RADII.degrees - length, RADII.degrees),
  ).join('');

export const ZodiacRing = ({ layout: { at }, highlight }: LayerProps) => {
  const { colors } = useTheme();
  const ticks = useMemo(() => ({ fine: ticksPath(at, 1, 2.4), bold: ticksPath(at, 5, 4.6) }), [at]);

  return (
    <>
      {SIGNS.map((sign, index) => {
        const span = { start: index * SIGN_DEGREES, width: SIGN_DEGREES };
        return (
          <G key={sign} opacity={!highlight || highlight.signs.includes(sign) ? 1 : 0.45}>
            <Path
              d={sectorPath(at, span, RADII.degrees, RADII.rim)}
              fill={colors[`${elementOf(sign)}Tint`]}
              stroke={colors.card}
            />
            <GlyphPath
              name={sign}
              size={16}
              tone={elementOf(sign)}
              {...at(span.start + span.width / 2, RADII.signs)}
            />
          </G>
        );
      })}
      <G stroke={colors.outline} fill="none">
        <Circle r={RADII.degrees} strokeWidth={0.7} strokeOpacity={0.45} />
        <Path d={ticks.fine} strokeWidth={0.5} strokeOpacity={0.6} />
        <Path d={ticks.bold} strokeWidth={0.7} strokeOpacity={0.8} />
      </G>
    </>
  );
};
