import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DifferenceRow } from '../../components/customers/DifferenceRow';
import { DifferencesHeading } from '../../components/customers/DifferencesHeading';
import { Badge } from '../../components/ui/Badge';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useCustomerHistory } from '../../data/customers/useCustomerActivity';
import { useFormat } from '../../i18n/useFormat';

export function CustomerHistory({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const { t } = useTranslation('records');
  const { formatDateTime } = useFormat();
  const history = useCustomerHistory(customerId);
  // One import can change thousands of sites, so each difference is an item of its own.
  const items = useMemo(
    () => history.items.flatMap(entry => [entry, ...entry.differences]),
    [history.items],
  );

  return (
    <List
      query={history}
      data={items}
      getItemType={item => ('revision' in item ? 'entry' : 'difference')}
      empty={
        <EmptyState
          icon="clock-rotate-left"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
      renderItem={({ item }) =>
        'revision' in item ? (
          <DifferencesHeading
            title={item.userName}
            caption={formatDateTime(item.at)}
            badge={
              item.source === 'import' && (
                <Badge
                  icon="file-import"
                  color="info"
                  label={t('history.import')}
                />
              )
            }
          />
        ) : (
          <DifferenceRow difference={item} />
        )
      }
    />
  );
}
