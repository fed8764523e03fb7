import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { QueryState } from '../../components/ui/QueryState';
import { SectionCard } from '../../components/ui/SectionCard';
import { Skeleton } from '../../components/ui/Skeleton';
import { useLiveOverview } from '../../data/portal/useLiveOverview';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SIZE, SPACE } from '../../theme/metrics';
import type { TabScreenProps } from '../../types/routes/params';
import { LiveBadge } from '../shared/LiveBadge';
import { FeedKindSelect } from './FeedKindSelect';
import { FeedList } from './FeedList';
import { FeedPreview } from './FeedPreview';
import { LiveCards } from './LiveCards';
import { SiteFilter } from './SiteFilter';
import { parseFeedFilter } from './urlFilters';
import { useHeadline } from './useHeadline';

/** The part of a wide window that the cards take beside the feed. */
const CARDS_WIDTH_RATIO = 0.59;

export function LiveScreen({
  route,
  navigation,
}: TabScreenProps<'Live'>): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const format = useFormat();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const filter = parseFeedFilter(route.params);
  const {
    data: overview,
    isLoading,
    error,
    refetch,
  } = useLiveOverview(filter.siteId);
  const title = useHeadline(overview);
  const subtitle = joinParts(
    overview?.customerName,
    format.formatDate(format.today, 'long'),
  );
  const sites = overview?.sites ?? [];
  const showsSite = sites.length > 1 && !filter.siteId;

  const siteFilter = (
    <SiteFilter
      sites={sites}
      siteId={filter.siteId}
      onChange={site => navigation.setParams({ site })}
    />
  );
  const openCount = overview?.openIrregularityCount ?? 0;
  const irregularitiesButton = openCount > 0 && (
    <Button
      compact
      variant="outline"
      icon="triangle-exclamation"
      iconColor="caution"
      label={t('irregularities.openCount', { count: openCount })}
      onPress={() =>
        navigation.navigate('PortalIrregularities', { site: filter.siteId })
      }
    />
  );
  const cards = (
    <QueryState
      query={{ isLoading, error, refetch }}
      isEmpty={!overview}
      skeleton={<Skeleton count={3} height={210} />}
    >
      {overview && (
        <LiveCards
          overview={overview}
          siteId={filter.siteId}
          width={
            (isWide
              ? Math.min(width, SIZE.maxContent) * CARDS_WIDTH_RATIO
              : width) / fontScale
          }
        >
          {!isWide && (
            <>
              {irregularitiesButton}
              <FeedPreview filter={filter} showsSite={showsSite} />
            </>
          )}
        </LiveCards>
      )}
    </QueryState>
  );

  if (!isWide) {
    return (
      <Screen
        title={title}
        subtitle={subtitle}

        onRefresh={refetch}
      >
        <Row wrap justify="space-between" style={styles.toolbar}>
          <LiveBadge />
          {siteFilter}
        </Row>
        {cards}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      pageTitle={null}
      actions={
        <>
          {irregularitiesButton}
          {siteFilter}
        </>
      }
      scroll={false}
    >
      <Row align="stretch" style={styles.fill}>
        <ScrollView
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={styles.cards}
        >
          {cards}
        </ScrollView>
        <SectionCard
          title={t('feed.title')}
          action={
            <FeedKindSelect
              kind={filter.kind}
              onChange={kind => navigation.setParams({ kind })}
            />
          }
          style={styles.feed}
          contentStyle={styles.feedBody}
        >
          <FeedList
            key={JSON.stringify(filter)}
            view="livePage"
            filter={filter}
            showsSite={showsSite}
            pageTitle={t('common:tabs.Live')}
            contentStyle={styles.feedRows}
          />
        </SectionCard>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { minHeight: SIZE.touch },
  cards: { paddingRight: SPACE.md, paddingBottom: SPACE.xxl },
  feed: { width: '36%', minWidth: 340, marginBottom: SPACE.xxl },
  feedBody: { flex: 1, padding: 0 },
  feedRows: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
