import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Customer } from '@spruceline/contract';
import { partition } from 'es-toolkit';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CustomerListCard } from '../../components/customers/CustomerListCard';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { PillTabs } from '../../components/ui/PillTabs';
import { SearchField } from '../../components/ui/SearchField';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { useCompanyActivity } from '../../data/customers/useCustomerActivity';
import { useCustomers } from '../../data/customers/useCustomers';
import { useCustomerSearch } from '../../data/customers/useCustomerSearch';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';

const STATUSES = ['active', 'inactive'] as const;

// Each keystroke renders every drawn card again, and scrolls to the top.
const DRAW_DISTANCES = { atTop: 10, scrolled: 250 };

interface Props {
  selectedId: string | undefined;
  onOpen: (customerId: string) => void;
}

export function CustomerList({ selectedId, onOpen }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { customers, refetch } = useCustomers();
  const activityById = useCompanyActivity();
  const syncStates = useSyncStates();
  const listRef = useRef<FlashListRef<Customer>>(null);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const [isScrolled, setIsScrolled] = useState(false);
  const matches = useCustomerSearch(customers, searchText);
  const matchesByStatus = useMemo(() => {
    const [active, inactive] = partition(matches, customer => customer.active);
    return { active, inactive };
  }, [matches]);
  const otherStatus = status === 'active' ? 'inactive' : 'active';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, status]);

  const renderItem = useCallback(
    ({ item: customer }: { item: Customer }) => (
      <CustomerListCard
        customer={customer}
        activity={activityById && (activityById.get(customer.id) ?? null)}
        syncState={syncStates.get(customer.id)}
        selected={customer.id === selectedId}
        onOpen={onOpen}
      />
    ),
    [activityById, syncStates, selectedId, onOpen],
  );

  return (
    <>
      <Row>
        <SearchField
          label={t('list.search')}
          placeholder={t('list.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('list.add')}
          onPress={() => navigation.navigate('CustomerEdit')}
        />
      </Row>
      <PillTabs
        label={t('list.status')}
        options={STATUSES.map(value => ({
          value,
          label: joinParts(
            t(`list.${value}`),
            formatNumber(matchesByStatus[value].length),
          ),
        }))}
        value={status}
        onChange={setStatus}
      />
      <List
        ref={listRef}
        data={matchesByStatus[status]}
        renderItem={renderItem}
        gap={SPACE.md}
        drawDistance={DRAW_DISTANCES[isScrolled ? 'scrolled' : 'atTop']}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        // An empty search result is not a loading or offline state.
        query={{ isLoading: false, error: null, refetch }}
        empty={
          <EmptyState
            icon="magnifying-glass"
            title={
              searchText ? t('list.noMatchTitle') : t(`list.none.${status}`)
            }
            message={
              matches.length === 0 ? t('list.noMatchMessage') : undefined
            }
          >
            {matches.length > 0 && (
              <Button
                variant="outline"
                label={t(`list.show.${otherStatus}`)}
                onPress={() => setStatus(otherStatus)}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
