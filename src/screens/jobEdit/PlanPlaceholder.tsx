import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState, type QueryStatus } from '../../components/ui/QueryState';

interface Props {
  title: string;
  /** The query whose data the form lacks. */
  query: QueryStatus;
  empty?: ReactNode;
}

export function PlanPlaceholder({ title, query, empty }: Props): ReactNode {
  const { t } = useTranslation('planning');
  return (
    <Screen title={title}>
      <QueryState
        isEmpty
        query={query}
        empty={
          empty ?? (
            <EmptyState
              icon="file-circle-question"
              title={t('form.notFound')}
              message={t('form.notFoundMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
