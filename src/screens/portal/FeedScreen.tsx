import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useSiteOptions } from '../../data/portal/useLiveOverview';
import type { StackScreenProps } from '../../types/routes/params';
import { FeedKindSelect } from './FeedKindSelect';
import { FeedList } from './FeedList';
import { PhoneLiveBadge } from './PhoneLiveBadge';
import { SiteFilter } from './SiteFilter';
import { parseFeedFilter } from './urlFilters';

export function FeedScreen({
  route,
  navigation,
}: StackScreenProps<'Feed'>): ReactNode {
  const { t } = useTranslation('portal');
  const sites = useSiteOptions();
  const filter = parseFeedFilter(route.params);
  return (
    <Screen
      title={t('feed.title')}
      pageTitle={null}
      scroll={false}
      narrow
      actions={<PhoneLiveBadge />}
      toolbar={
        <Row wrap justify="space-between">
          <SiteFilter
            sites={sites}
            siteId={filter.siteId}
            onChange={site => navigation.setParams({ site })}
          />
          <FeedKindSelect
            kind={filter.kind}
            onChange={kind => navigation.setParams({ kind })}
          />
        </Row>
      }
    >
      <FeedList
        key={JSON.stringify(filter)}
        view="feedPage"
        filter={filter}
        showsSite={sites.length > 1 && !filter.siteId}
        pageTitle={t('feed.title')}
      />
    </Screen>
  );
}
