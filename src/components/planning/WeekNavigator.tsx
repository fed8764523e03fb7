import { addDays } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Row } from '../layout/Row';
import { DateField } from '../ui/DateField';
import { IconButton } from '../ui/IconButton';

interface Props {
  date: string;
  onChange: (date: string) => void;
}

export function WeekNavigator({ date, onChange }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const isWide = useIsWide();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('jobs.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <DateField
        compact
        label={t('form.date')}
        value={date}
        onChange={onChange}
        style={isWide ? styles.wideField : styles.field}
      />
      <IconButton
        icon="chevron-right"
        label={t('jobs.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // A constant width keeps "Next week" under the pointer.
  wideField: { minWidth: 208 },
});
