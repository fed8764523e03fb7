import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail } from '../../components/layout/ListDetail';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCustomers } from '../../data/customers/useCustomers';
import { useRefusedCustomers } from '../../data/customers/useRefusedCustomers';
import { useIsWide } from '../../hooks/useIsWide';
import type { TabScreenProps } from '../../types/routes/params';
import { CustomerList } from './CustomerList';
import { CustomerListActions } from './CustomerListActions';
import { CustomerRecord } from './CustomerRecord';
import { RefusedCustomerNotice } from './RefusedCustomerNotice';

export function CustomersScreen({
  navigation,
  route,
}: TabScreenProps<'Customers'>): ReactNode {
  const { t } = useTranslation('records');
  const isWide = useIsWide();
  const { customers, ...query } = useCustomers();
  // One at a time, so that the list keeps its space.
  const [refusedCustomer] = useRefusedCustomers();
  const selectedCustomer =
    customers.find(customer => customer.id === route.params?.customerId) ??
    customers.find(customer => customer.active);

  const openCustomer = useCallback(
    (customerId: string) => {
      if (isWide) {
        navigation.setParams({ customerId });
      } else {
        navigation.navigate('Customer', { customerId });
      }
    },
    [isWide, navigation],
  );

  // Keeps the default record open when it is deactivated or another customer sorts before it.
  const selectedId = isWide ? selectedCustomer?.id : undefined;
  const isDefaultSelection = route.params?.customerId === undefined;
  useEffect(() => {
    if (isDefaultSelection && selectedId !== undefined) {
      navigation.setParams({ customerId: selectedId });
    }
  }, [isDefaultSelection, selectedId, navigation]);

  return (
    <Screen
      title={t('list.title')}
      actions={<CustomerListActions />}
      scroll={customers.length === 0}
    >
      {refusedCustomer && (
        <RefusedCustomerNotice
          customer={refusedCustomer}
          onEdit={() =>
            navigation.navigate('CustomerEdit', {
              customerId: refusedCustomer.id,
            })
          }
        />
      )}
      <QueryState
        query={query}
        isEmpty={customers.length === 0}
        skeleton={<Skeleton height={132} />}
        empty={
          <EmptyState
            icon="address-book"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.addFirst'),
              icon: 'plus',
              onPress: () => navigation.navigate('CustomerEdit'),
            }}
          >
            <Button
              variant="outline"
              icon="file-import"
              label={t('list.importFirst')}
              onPress={() => navigation.navigate('CustomerImport')}
            />
          </EmptyState>
        }
      >
        <ListDetail
          list={<CustomerList selectedId={selectedId} onOpen={openCustomer} />}
          detail={
            selectedCustomer && (
              <CustomerRecord
                key={selectedCustomer.id}
                customer={selectedCustomer}
              />
            )
          }
        />
      </QueryState>
    </Screen>
  );
}
