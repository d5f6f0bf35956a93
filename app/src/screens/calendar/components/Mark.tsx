import { View, type ViewStyle } from 'react-native';
import { useTheme, type DefaultTheme } from 'styled-components/native';

import { Icon } from '../../../components';
import { NIGHT } from '../../../constants/theme';

type MarkKind = keyof typeof SIZES;

const SIZES = { major: 8, passing: 5, note: 10, newMoon: 10, fullMoon: 10, lunarReturn: 14 };

const paints = ({ colors, isDark }: DefaultTheme) =>
  ({
    major: { backgroundColor: colors.primary },
    passing: { backgroundColor: colors.primary, opacity: 0.5 },
    newMoon: {
      backgroundColor: NIGHT.page,
      borderWidth: 1,
      borderColor: isDark ? colors.muted : colors.gold,
    },
    fullMoon: { backgroundColor: NIGHT.gold, borderWidth: 1, borderColor: colors.gold },
    lunarReturn: { borderWidth: 2, borderColor: colors.gold },
  }) satisfies Record<string, ViewStyle>;

export const Mark = ({ kind, size = SIZES[kind] }: { kind: MarkKind; size?: number }) => {
  const theme = useTheme();
  if (kind === 'note') return <Icon name="edit-2" size={size} tone="muted" />;
  return (
    <View style={[{ width: size, height: size, borderRadius: size / 2 }, paints(theme)[kind]]} />
  );
};
