import type {
  AreaType,
  FieldDifference,
  HistoryValue,
  RecordDifference,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

  return (
    <View
      accessible
      role="group"
      aria-label={t('history.change', texts)}
      style={styles.line}
    >
      <Text selectable>
        <Text color="inkMuted">{texts.field}: </Text>
        {action !== 'created' && (
          <Text color="inkMuted" style={from !== null && styles.replaced}>
            {texts.from}
          </Text>
        )}
        {action === 'updated' && ' → '}
        {action !== 'removed' && texts.to}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 2 },
  replaced: { textDecorationLine: 'line-through' },
});
