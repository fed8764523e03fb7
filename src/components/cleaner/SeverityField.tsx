import { severitySchema, type Severity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
import { SEVERITY_COLORS } from '../ui/domainIcons';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  value: Severity;
  onChange: (severity: Severity) => void;
}

export function SeverityField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['cleaner', 'common']);
  const colors = useColors();
  const label = t('irregularity.severity');
  return (
    <Field label={label} hint={t(`irregularity.severityHint.${value}`)}>
      <Row
        wrap
        gap="xs"
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surface }]}
      >
        {severitySchema.options.map(severity => (
          <Touchable
            key={severity}
            role="radio"
            aria-checked={severity === value}
            onPress={() => onChange(severity)}
            style={[
              styles.segment,
              severity === value && {
                backgroundColor: colors[SEVERITY_COLORS[severity]],
              },
            ]}
          >
            <Text variant="label" color={severity === value ? 'canvas' : 'ink'}>
              {t(`common:severity.${severity}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACE.xs, borderRadius: SIZE.control / 2 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '25%',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
