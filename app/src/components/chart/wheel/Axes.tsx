import { SIGN_DEGREES } from '@sonaluna/domain';
import { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { RADII, spokePath, type Projection } from '../../../helpers/wheel/geometry';
import type { LayerProps } from './layer';

const SIGN_GLYPH_DEGREES = 6;

/** Reaches out to its label, passing under the zodiac where a sign's glyph is in the way. */
const axisPath = (at: Projection, longitude: number) =>
  Math.abs((longitude % SIGN_DEGREES) - SIGN_DEGREES / 2) < SIGN_GLYPH_DEGREES / 2
    ? spokePath(at, longitude, RADII.hub, RADII.degrees) +
      spokePath(at, longitude, RADII.rim, RADII.angleEnd)
    : spokePath(at, longitude, RADII.hub, RADII.angleEnd);

export const Axes = ({ layout: { at, angles }, highlight }: LayerProps) => {
  const { colors } = useTheme();
  return angles.map(({ subject: { point, longitude } }) => {
    const isChosen = highlight?.chosen.includes(point);
    return (
      <G key={point} stroke={colors.primary} opacity={highlight && !isChosen ? 0.55 : 1}>
        <Path
          d={axisPath(at, longitude)}
          strokeWidth={isChosen ? 2.6 : 1.4}
          strokeLinecap="round"
        />
        <Path d={spokePath(at, longitude + 180, RADII.hub, RADII.degrees)} strokeWidth={0.8} />
      </G>
    );
  });
};
