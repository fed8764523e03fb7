import { foldText } from '@spruceline/contract';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { PillTabs } from '../../components/ui/PillTabs';
import { SearchField } from '../../components/ui/SearchField';
import { WorkerCard } from '../../components/workers/WorkerCard';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { useWorkers } from '../../data/workers/useUsers';
import { useNow } from '../../hooks/useNow';
import { joinParts } from '../../i18n/joinParts';

const FILTERS = ['active', 'inactive'] as const;

interface Props {
  selectedId: string | undefined;
  onOpen: (workerId: string) => void;
  onInvite: () => void;
}

export function WorkerList({ selectedId, onOpen, onInvite }: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { workers, ...query } = useWorkers();
  const syncStates = useSyncStates();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const searchTerm = foldText(searchText);
  const [active, inactive] = partition(
    workers.filter(({ name, email }) =>
      foldText(`${name} ${email}`).includes(searchTerm),
    ),
    worker => worker.active,
  );
  const matches = { active, inactive };
  const invitationPrompt = (
    <EmptyState
      icon="user-plus"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('form.invite'), onPress: onInvite }}
    />
  );

  return (
    <>
      <Row>
        <SearchField
          placeholder={t('search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('form.invite')}
          onPress={onInvite}
        />
      </Row>
      <PillTabs
        value={filter}
        onChange={setFilter}
        options={FILTERS.map(value => ({
          value,
          label: joinParts(
            t(`filter.${value}`),
            workers.length > 0 && String(matches[value].length),
          ),
        }))}
      />
      <List
        query={{ ...query, error: workers.length === 0 ? query.error : null }}
        data={matches[filter]}
        keyExtractor={worker => worker.id}
        empty={
          <EmptyState
            compact
            icon={searchTerm ? 'magnifying-glass' : 'user-check'}
            title={t(searchTerm ? 'common:state.noMatches' : 'empty.inactive')}
          />
        }
        {...(workers.length === 1 && { ListFooterComponent: invitationPrompt })}
        renderItem={({ item: worker }) => (
          <WorkerCard
            worker={worker}
            syncState={syncStates.get(worker.id)}
            now={now}
            isSelected={worker.id === selectedId}
            onPress={() => onOpen(worker.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
