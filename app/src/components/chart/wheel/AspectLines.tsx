import { ASPECT_TONES, NATAL_ORBS, type AspectType } from '@sonaluna/domain';
import { Path, type PathProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { linePath } from '../../../helpers/wheel/geometry';
import { aspectTone } from '../tones';
import type { LayerProps } from './layer';

/** Soft aspects are dashed, so that colour is not all that tells them from hard ones. */
export const AspectLine = ({ type, ...path }: PathProps & { type: AspectType }) => (
  <Path
    stroke={useTheme().colors[aspectTone(type)]}
    strokeDasharray={ASPECT_TONES[type] === 'soft' ? '4 3.5' : undefined}
    strokeLinecap="round"
    {...path}
  />
);

/** The closer an aspect is to exact, the stronger its line. */
export const AspectLines = ({ layout, highlight }: LayerProps) =>
  layout.aspects.map(({ subject: { a, b, type, orb }, ends }) => {
    const closeness = 1 - orb / NATAL_ORBS[type];
    const isLit = highlight?.aspects.some((lit) => lit.a === a && lit.b === b);
    const restingOpacity = highlight ? 0.1 : 0.5 + closeness / 2;
    return (
      <AspectLine
        key={`${a}-${b}`}
        testID={`wheel-aspect-${a}-${b}`}
        type={type}
        d={linePath(ends)}
        strokeWidth={isLit ? 1.7 : 0.65 + closeness * 0.65}
        opacity={isLit ? 1 : restingOpacity}
      />
    );
  });
