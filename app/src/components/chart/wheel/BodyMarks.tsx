import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { BODY_GLYPH_SIZE, linePath, RADII, spokePath } from '../../../helpers/wheel/geometry';
import { GlyphPath } from '../Glyph';
import { pointTone } from '../tones';
import type { LayerProps } from './layer';

/** Each body's glyph, the pointer to its true degree, and the dot where its aspects meet. */
export const BodyMarks = ({ layout: { at, bodies }, highlight }: LayerProps) => {
  const { colors } = useTheme();

  return bodies.map(({ subject: { point, longitude }, centre, pointer }) => {
    const isChosen = highlight?.chosen.includes(point);
    const tone = isChosen || point === 'moon' ? pointTone(point) : 'text';
    const dot = at(longitude, RADII.aspects);

    return (
      <G key={point} opacity={!highlight || highlight.points.includes(point) ? 1 : 0.28}>
        {/* Breaks a cusp or an axis that would run through the glyph. */}
        <Circle cx={centre.x} cy={centre.y} r={10.5} fill={colors.card} />
        <G fill="none" stroke={colors[tone]} strokeLinecap="round">
          <Path d={spokePath(at, longitude, RADII.pointerStart, RADII.degrees)} strokeWidth={1.5} />
          <Path d={linePath(pointer)} strokeWidth={0.6} strokeOpacity={0.7} />
        </G>
        <G fill={colors[tone]}>
          <Circle cx={dot.x} cy={dot.y} r={isChosen ? 3 : 1.6} />
          {isChosen && (
            <>
              <Circle cx={centre.x} cy={centre.y} r={14} opacity={0.18} />
              <Circle cx={centre.x} cy={centre.y} r={11} />
            </>
          )}
        </G>
        <GlyphPath
          testID={`wheel-body-${point}`}
          name={point}
          size={BODY_GLYPH_SIZE * (isChosen ? 0.78 : 1)}
          tone={isChosen ? 'card' : tone}
          {...centre}
        />
      </G>
    );
  });
};
