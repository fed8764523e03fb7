import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BENEFITS = ['reports', 'live', 'exports'] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Column gap="sm">
      {BENEFITS.map(benefit => (
        <Row key={benefit} align="flex-start">
          <Icon name="circle-check" color="accent" />
          <Text style={styles.text}>
            {t(`subscription.benefit.${benefit}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
