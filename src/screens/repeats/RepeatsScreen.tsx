import {
  findNextOccurrence,
  foldText,
  type Repeat,
} from '@spruceline/contract';
import { chunk, partition, sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Grid } from '../../components/layout/Grid';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RepeatCard } from '../../components/planning/RepeatCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { PillTabs } from '../../components/ui/PillTabs';
import { SearchField } from '../../components/ui/SearchField';
import { Skeleton } from '../../components/ui/Skeleton';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { useRepeats } from '../../data/planning/useRepeats';
import { useWorkers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import type { StackScreenProps } from '../../types/routes/params';

const TABS = ['active', 'ended'] as const;

function getFoldedNames({ customerName, siteName }: Repeat): string {
  return foldText(`${customerName} ${siteName}`);
}

export function RepeatsScreen({
  navigation,
}: StackScreenProps<'Repeats'>): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { formatNumber, today } = useFormat();
  const isWide = useIsWide();
  const query = useRepeats();
  const { workers } = useWorkers();
  const syncStates = useSyncStates();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const [searchText, setSearchText] = useState('');

  const [active, ended] = partition(
    sortBy(
      query.repeats.filter(repeat =>
        getFoldedNames(repeat).includes(foldText(searchText)),
      ),
      [getFoldedNames, ({ weekdays }) => Math.min(...weekdays)],
    ),
    repeat => findNextOccurrence(repeat, today) !== null,
  );
  const repeatsByTab = { active, ended };
  const columnCount = isWide ? 2 : 1;
  const addAction = {
    icon: 'plus',
    label: t('form.newRepeat'),
    onPress: () => navigation.navigate('RepeatEdit'),
  } as const;

  return (
    <Screen
      scroll={false}
      title={t('repeat.title')}
      actions={isWide && <Button compact {...addAction} />}
      toolbar={
        <Row wrap gap="md">
          <Row style={styles.searchRow}>
            <SearchField
              placeholder={t('repeat.search')}
              value={searchText}
              onChangeText={setSearchText}
              style={styles.search}
            />
            {!isWide && <IconButton variant="primary" {...addAction} />}
          </Row>
          <PillTabs
            label={t('repeat.title')}
            options={TABS.map(value => ({
              value,
              label: joinParts(
                t(`repeat.${value}.tab`),
                !query.isLoading && formatNumber(repeatsByTab[value].length),
              ),
            }))}
            value={tab}
            onChange={setTab}
          />
        </Row>
      }
    >
      <List
        gap={SPACE.md}
        data={chunk(repeatsByTab[tab], columnCount)}
        query={query}
        skeleton={<Skeleton count={3} height={180} />}
        empty={
          searchText ? (
            <EmptyState
              icon="magnifying-glass"
              title={t('common:state.noMatches')}
            />
          ) : (
            <EmptyState
              icon="repeat"
              title={t(`repeat.${tab}.empty`)}
              message={t(`repeat.${tab}.emptyMessage`)}
              action={tab === 'active' ? addAction : undefined}
            />
          )
        }
        renderItem={({ item: repeats }) => (
          <Grid columnCount={columnCount} gap="md">
            {repeats.map(repeat => (
              <RepeatCard
                key={repeat.id}
                repeat={repeat}
                workers={workers.filter(({ id }) =>
                  repeat.workerIds.includes(id),
                )}
                syncState={syncStates.get(repeat.id) ?? 'synced'}
                onPress={() =>
                  navigation.navigate('RepeatEdit', { repeatId: repeat.id })
                }
              />
            ))}
          </Grid>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexGrow: 1, flexBasis: 280 },
  search: { flex: 1 },
});
