import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { useTheme } from '../theme/useTheme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accentEdge}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
