import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

export const Spinner = ({ size }: { size?: 'large' }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A phone's indicator is no View, and so does not read `aria-label`.
  return (
    <ActivityIndicator
      size={size}
      color={colors.primary}
      accessible
      accessibilityLabel={t('common.loading')}
    />
  );
};
