import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { MultiChoiceChips } from '../../components/ui/MultiChoiceChips';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Select } from '../../components/ui/Select';
import { Skeleton } from '../../components/ui/Skeleton';
import { useWorkers } from '../../data/workers/useUsers';

/** A larger team is picked from a searchable menu. */
const MAX_CHIP_COUNT = 10;

interface Props {
  value: string[];
  error: string | undefined;
  onChange: (workerIds: string[]) => void;
}

export function WorkerPicker({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const query = useWorkers();
  const options = query.workers
    .filter(
      ({ id, role, active }) =>
        (role === 'cleaner' && active) || value.includes(id),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  const hasMenu = options.length > MAX_CHIP_COUNT;
  return (
    <QueryState
      compact
      query={query}
      isEmpty={options.length === 0}
      skeleton={<Skeleton count={1} />}
      empty={
        <Notice
          message={t('form.noWorkers')}
          action={{
            label: t('form.inviteWorker'),
            onPress: () => navigation.navigate('WorkerEdit'),
          }}
        />
      }
    >
      <Column gap="sm">
        {hasMenu && (
          <Select
            icon="user-plus"
            label={t('form.workers')}
            placeholder={t('form.addWorker')}
            options={options.filter(option => !value.includes(option.value))}
            value={null}
            onChange={workerId => onChange([...value, workerId])}
          />
        )}
        <MultiChoiceChips
          label={t('form.workers')}
          hideLabel={hasMenu}
          options={options.filter(
            option => !hasMenu || value.includes(option.value),
          )}
          value={value}
          error={error}
          onChange={onChange}
        />
      </Column>
    </QueryState>
  );
}
