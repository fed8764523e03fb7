import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { Column } from '../../components/layout/Column';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useSession } from '../../data/account/useSession';
import { useDashboard } from '../../data/office/useDashboard';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { PasswordNotice } from '../account/PasswordNotice';
import { LinkSection } from '../more/LinkSection';
import type { LinkName } from '../more/useAdminLinks';
import { LiveBadge } from '../shared/LiveBadge';
import { SubscriptionNotice } from '../subscription/SubscriptionNotice';
import { AttentionPreview } from './AttentionPreview';
import { DayCounts } from './DayCounts';
import { DaySections } from './DaySections';
import { SetupGuide } from './SetupGuide';

const LINK_NAMES: LinkName[] = [
  'customers',
  'workers',
  'jobs',
  'irregularities',
  'reports',
  'loginLog',
];

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const { company } = useSession();
  const { formatDate, today } = useFormat();
  const isWide = useIsWide();
  const query = useDashboard(useIsVisible());
  const dashboard = query.data;
  const links = <LinkSection title={t('home.links')} names={LINK_NAMES} />;
  const attention = dashboard?.setup.hasJob && <AttentionPreview />;

  return (
    <Screen
      title={company.name}
      pageTitle={t('common:tabs.Home')}
      subtitle={formatDate(dashboard?.date ?? today, 'long')}
      actions={!isWide && <LiveBadge />}
      onRefresh={query.refetch}
    >
      <Column gap={isWide ? 'xl' : 'md'}>
        <SubscriptionNotice />
        <PasswordNotice />
        {dashboard ? (
          <>
            <DayCounts dashboard={dashboard} />
            {!isWide && attention}
            <TwoColumns
              ratio={1.4}
              left={
                dashboard.setup.hasJob ? (
                  <DaySections dashboard={dashboard} />
                ) : (
                  <SetupGuide setup={dashboard.setup} />
                )
              }
              right={
                <>
                  {isWide && attention}
                  {links}
                </>
              }
            />
          </>
        ) : (
          <>
            <QueryState
              isEmpty
              query={query}
              skeleton={
                <>
                  <Skeleton count={1} height={64} />
                  <Skeleton count={2} height={256} />
                </>
              }
            />
            {query.isError && links}
          </>
        )}
      </Column>
    </Screen>
  );
}
