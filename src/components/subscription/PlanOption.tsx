import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { BillingPlan } from '../../types/BillingService';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  plan: BillingPlan;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  isCurrent,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation('account');
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
        },
      ]}
    >
      <View
        style={[
          styles.radio,
          isSelected && styles.selectedRadio,
          { borderColor: isSelected ? colors.accent : colors.fieldEdge },
        ]}
      />
      <View style={styles.name}>
        <Text variant="label">{plan.name}</Text>
        {isCurrent && (
          <Text variant="caption">{t('subscription.currentPlan')}</Text>
        )}
      </View>
      <View>
        <Text variant="heading" weight="semibold" align="right">
          {plan.price}
        </Text>
        <Text variant="caption" align="right">
          {t(`subscription.period.${plan.period}`)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 2,
  },
  radio: { width: 20, height: 20, borderRadius: RADIUS.pill, borderWidth: 2 },
  selectedRadio: { borderWidth: 6 },
  name: { flex: 1 },
});
