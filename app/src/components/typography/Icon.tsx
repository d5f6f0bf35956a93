import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { RADIUS, type Tone } from '../../constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

export const Icon = ({ name, size = 20, tone = 'text' }: IconProps) => (
  <Feather name={name} size={size} color={useTheme().colors[tone]} aria-hidden />
);

type MedallionProps = { size?: number; tint?: Tone; children: ReactNode };

/** The tinted disc behind an icon, a glyph or a number. */
export const Medallion = ({ size = 36, tint = 'primaryTint', children }: MedallionProps) => (
  <Disc $size={size} $tint={tint}>
    {children}
  </Disc>
);

const Disc = styled.View<{ $size: number; $tint: Tone }>`
  min-width: ${({ $size }) => $size}px;
  min-height: ${({ $size }) => $size}px;
  border-radius: ${RADIUS.pill}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
