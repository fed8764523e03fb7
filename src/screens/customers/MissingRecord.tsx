import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState, type QueryStatus } from '../../components/ui/QueryState';
import { useOpenTab } from '../../hooks/useOpenTab';

interface Props {
  title: string;
  query: QueryStatus;
}

/** The screen of a record that is loading, not on this device, or deleted. */
export function MissingRecord({ title, query }: Props): ReactNode {
  const { t } = useTranslation('records');
  const openTab = useOpenTab();
  return (
    <Screen narrow title={title}>
      <QueryState
        isEmpty
        query={query}
        empty={
          <EmptyState
            icon="circle-question"
            title={t('record.missingTitle')}
            message={t('record.missingMessage')}
            action={{
              label: t('record.showList'),
              onPress: () => openTab('Customers'),
            }}
          />
        }
      />
    </Screen>
  );
}
