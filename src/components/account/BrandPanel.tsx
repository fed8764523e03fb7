import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Column } from '../layout/Column';
import { BarRow } from '../ui/BarRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Treeline } from './Treeline';

const STEPS = [
  { name: 'start', icon: 'location-dot', color: 'info' },
  { name: 'tasks', icon: 'circle-check', color: 'accent' },
  { name: 'report', icon: 'signature', color: 'accent' },
] as const;

/** Introduces the product beside Sign-in on a wide screen. */
export function BrandPanel(): ReactNode {
  const { t } = useTranslation('auth');
  const colors = useColors();
  return (
    <View
      role="complementary"
      style={[styles.panel, { backgroundColor: colors.action }]}
    >
      <Column gap="xxl" style={styles.content}>
        <Text variant="display" weight="semibold" color="onAction">
          {t('brand.headline')}
        </Text>
        <Card>
          {STEPS.map(({ name, ...rowProps }) => (
            <BarRow
              key={name}
              title={t(`brand.${name}.title`)}
              caption={t(`brand.${name}.caption`)}
              {...rowProps}
            />
          ))}
        </Card>
      </Column>
      <Treeline />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    margin: SPACE.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACE.xxl,
  },
});
