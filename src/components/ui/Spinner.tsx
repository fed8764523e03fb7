import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';

/** Centred in its parent, for content whose shape is not known yet. */
export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('state.loading')}
      color={useColors().accent}
      style={StyleSheet.absoluteFill}
    />
  );
}
