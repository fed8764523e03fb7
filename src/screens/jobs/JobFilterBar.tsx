import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { STATUS_STYLES } from '../../components/ui/domainIcons';
import type { MenuOption } from '../../components/ui/Menu';
import { Select } from '../../components/ui/Select';
import { useCustomers } from '../../data/customers/useCustomers';
import { useWorkers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import { type JobFilters, NO_WORKER, STATUS_FILTERS } from './jobFilters';

interface Props {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

function toOption({
  id,
  name,
}: {
  id: string;
  name: string;
}): MenuOption<string> {
  return { value: id, label: name };
}

export function JobFilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { customers } = useCustomers();
  const { workers } = useWorkers();
  const isWide = useIsWide();
  const cleaners = workers.filter(
    ({ id, role }) => role === 'cleaner' || id === filters.workerId,
  );
  const optionsByFilter: Record<keyof JobFilters, MenuOption<string>[]> = {
    status: STATUS_FILTERS.map(value => ({
      value,
      label: t(`common:jobStatus.${value}`),
      icon: STATUS_STYLES[value].icon,
    })),
    customerId: customers.map(toOption),
    workerId: [
      { value: NO_WORKER, label: t('jobs.unassigned') },
      ...cleaners.map(toOption),
    ],
  };
  return (
    <Row wrap>
      {(['status', 'customerId', 'workerId'] as const).map(name => (
        <Select
          key={name}
          compact
          label={t(`filter.${name}.label`)}
          placeholder={t(`filter.${name}.all`)}
          options={optionsByFilter[name]}
          value={filters[name]}
          onChange={value => onChange({ [name]: value })}
          onClear={() => onChange({ [name]: undefined })}
          style={isWide ? styles.wideFilter : styles.filter}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1 },
  wideFilter: { maxWidth: 230 },
});
