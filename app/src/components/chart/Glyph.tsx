import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../../constants/theme';
import { GLYPH_GRID, GLYPH_PATHS, type GlyphName } from './glyphPaths';

type GlyphProps = { name: GlyphName; size?: number; tone?: Tone };

/** A glyph inside a larger drawing, centred on `x` and `y`. */
export const GlyphPath = ({
  name,
  size,
  tone,
  x,
  y,
  testID,
}: Required<GlyphProps> & { x: number; y: number; testID?: string }) => (
  <Path
    testID={testID}
    d={GLYPH_PATHS[name]}
    transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_GRID})`}
    fill="none"
    stroke={useTheme().colors[tone]}
    strokeWidth={1.9}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

/** A body, angle, sign or aspect. It is silent, so its name must stand beside it. */
export const Glyph = ({ name, size = 20, tone = 'text' }: GlyphProps) => (
  <Svg width={size} height={size} style={{ flexShrink: 0 }} aria-hidden>
    <GlyphPath name={name} size={size} tone={tone} x={size / 2} y={size / 2} />
  </Svg>
);
