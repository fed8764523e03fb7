import type { MinutesQuery } from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { DateRangeField } from '../../components/ui/DateRangeField';
import type { MenuOption } from '../../components/ui/Menu';
import { PillTabs } from '../../components/ui/PillTabs';
import { Select } from '../../components/ui/Select';
import { useCustomers } from '../../data/customers/useCustomers';
import { useWorkers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import type { MinutesParams } from '../../types/routes/office';
import { getPresetRanges, PRESETS } from './minutesFilter';

function useOptions(
  anyLabel: string,
  records: readonly { id: string; name: string }[],
): MenuOption<string | undefined>[] {
  return useMemo(
    () => [
      { value: undefined, label: anyLabel },
      ...records.map(({ id, name }) => ({ value: id, label: name })),
    ],
    [anyLabel, records],
  );
}

interface Props {
  filter: MinutesQuery;
  onChange: (params: MinutesParams) => void;
}

export function MinutesFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const isWide = useIsWide();
  const presetRanges = getPresetRanges(useFormat().today);
  const customerOptions = useOptions(
    t('filter.allCustomers'),
    useCustomers().customers,
  );
  const workerOptions = useOptions(
    t('filter.allWorkers'),
    useWorkers().workers,
  );
  const fieldStyle = isWide ? styles.wideField : styles.field;
  const range = { from: filter.from, to: filter.to };
  return (
    <Column gap="sm">
      <PillTabs
        label={t('filter.period')}
        options={PRESETS.map(value => ({ value, label: t(`preset.${value}`) }))}
        value={PRESETS.find(preset => isEqual(presetRanges[preset], range))}
        onChange={preset => onChange(presetRanges[preset])}
      />
      <Row wrap gap={isWide ? 'md' : 'sm'}>
        <DateRangeField
          compact
          icon={isWide ? 'calendar-days' : undefined}
          style={fieldStyle}
          label={t('filter.period')}
          value={range}
          onChange={onChange}
        />
        <Select
          compact
          icon={isWide ? 'file-invoice' : undefined}
          style={fieldStyle}
          label={t('filter.invoicing')}
          options={[
            { value: undefined, label: t('filter.allJobs') },
            { value: false, label: t('notInvoiced') },
            { value: true, label: t('invoiced') },
          ]}
          value={filter.invoiced}
          onChange={invoiced => onChange({ invoiced: invoiced?.toString() })}
        />
        <Select
          compact
          icon={isWide ? 'address-book' : undefined}
          style={fieldStyle}
          label={t('filter.customer')}
          options={customerOptions}
          value={filter.customerId}
          onChange={customerId => onChange({ customerId })}
        />
        <Select
          compact
          icon={isWide ? 'user' : undefined}
          style={fieldStyle}
          label={t('filter.worker')}
          options={workerOptions}
          value={filter.workerId}
          onChange={workerId => onChange({ workerId })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '33%', maxWidth: '100%' },
  wideField: { flexGrow: 1, maxWidth: '30%' },
});
