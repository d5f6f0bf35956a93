const FACES = {
  sans: { family: 'Inter_400Regular', weight: '400' },
  sansMedium: { family: 'Inter_500Medium', weight: '500' },
  sansStrong: { family: 'Inter_600SemiBold', weight: '600' },
  serif: { family: 'Lora_400Regular', weight: '400' },
  serifStrong: { family: 'Lora_600SemiBold', weight: '600' },
} as const;

export const createTypography = (usesSystemFont: boolean) => {
  const style = (face: keyof typeof FACES, fontSize: number, lineHeight: number) => ({
    fontSize,
    lineHeight,
    // A bundled face carries its own weight; Android falls back to Roboto if given both.
    ...(usesSystemFont ? { fontWeight: FACES[face].weight } : { fontFamily: FACES[face].family }),
  });

  return {
    brand: { fontSize: 46, lineHeight: 58, fontFamily: FACES.serif.family },
    title: style('serifStrong', 27, 34),
    hero: style('serif', 23, 30),
    heading: style('serifStrong', 19, 26),
    reading: style('serif', 16, 24),
    button: style('sansStrong', 16, 22),
    input: style('sansMedium', 16, 22),
    strong: style('sansStrong', 15, 21),
    body: style('sans', 15, 22),
    label: style('sansStrong', 13, 18),
    caption: style('sans', 13, 18),
    small: style('sansMedium', 11, 15),
    overline: {
      ...style('sansStrong', 11, 15),
      letterSpacing: 1.2,
      textTransform: 'uppercase' as const,
    },
  };
};

export type TextVariant = keyof ReturnType<typeof createTypography>;
