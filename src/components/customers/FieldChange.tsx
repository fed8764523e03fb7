import type {
  AreaType,
  FieldDifference,
  HistoryValue,
  RecordDifference,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  difference: FieldDifference;
  action: RecordDifference['action'];
}

export function FieldChange({
  difference: { field, from, to },
  action,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);

  function formatValue(value: HistoryValue): string {
    if (typeof value === 'boolean') {
      return t(value ? 'history.yes' : 'history.no');
    }
    if (value === null) {
      return t('history.empty');
    }
    return field === 'type'
      ? t(`common:areaType.${value as AreaType}`)
      : value.replaceAll('\n', ' · ');
  }

  const texts = {
    field: t(`field.${field === 'name' ? 'recordName' : field}`),
    from: formatValue(from),
    to: formatValue(to),
  };
  const isUpdate = action === 'updated';

  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={t('history.change', texts)}
      style={styles.line}
    >
      <Text variant="caption">{texts.field}</Text>
      {action !== 'created' && (
        <Text
          color="inkMuted"
          style={[styles.value, from !== null && styles.replaced]}
        >
          {texts.from}
        </Text>
      )}
      {isUpdate && <Icon name="arrow-right" size={10} color="inkMuted" />}
      {action !== 'removed' && (
        <Text
          selectable
          color={to === null ? 'inkMuted' : 'ink'}
          style={styles.value}
        >
          {texts.to}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, marginTop: 2 },
  value: { flexShrink: 1, maxWidth: '100%' },
  replaced: { textDecorationLine: 'line-through' },
});
