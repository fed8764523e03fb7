import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListDetail } from '../../components/layout/ListDetail';
import { LoadBoundary } from '../../components/layout/LoadBoundary';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { VisitRow } from '../../components/portal/VisitRow';
import { Button } from '../../components/ui/Button';
import { DateRangeField } from '../../components/ui/DateRangeField';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { PillTabs } from '../../components/ui/PillTabs';
import { useJobList } from '../../data/jobs/useJobList';
import { useSiteOptions } from '../../data/portal/useLiveOverview';
import { useDisplayStatus } from '../../hooks/useDisplayStatus';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import type { TabScreenProps } from '../../types/routes/params';
import { JobReport } from '../report/JobReport';
import { MailReportsSwitch } from './MailReportsSwitch';
import { PhoneLiveBadge } from './PhoneLiveBadge';
import { ProofDialog } from './ProofDialog';
import { ReportPdfButton } from './ReportPdfButton';
import { SiteFilter } from './SiteFilter';
import { parseDateRange, parseId } from './urlFilters';
import { useOpenJob } from './useOpenJob';

const STATUSES = ['completed', 'pending'] as const;
const NO_RANGE = { from: undefined, to: undefined };

export function PortalJobsScreen({
  route: { params },
  navigation,
}: TabScreenProps<'PortalJobs'>): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const openJob = useOpenJob();
  const getDisplayStatus = useDisplayStatus();
  const sites = useSiteOptions();
  const [isProofOpen, setIsProofOpen] = useState(false);

  const status = params?.status === 'pending' ? 'pending' : 'completed';
  const siteId = parseId(params?.site);
  const range = parseDateRange(params);
  const jobs = useJobList({
    status,
    siteId,
    ...range,
    order: status === 'pending' ? 'asc' : 'desc',
  });
  const selectedJobId = isWide
    ? (parseId(params?.job) ?? jobs.items[0]?.id)
    : undefined;
  const setFilter = (filter: typeof params): void =>
    navigation.setParams({ ...filter, job: undefined });
  const proofProps = {
    icon: 'download',
    label: t('proof.open'),
    disabled: sites.length === 0,
    onPress: () => setIsProofOpen(true),
  } as const;

  const list = (
    <List
      key={JSON.stringify([status, siteId, range])}
      data={jobs.items}
      query={jobs}
      keyExtractor={job => job.id}
      renderItem={({ item: job }) => (
        <VisitRow
          job={job}
          status={getDisplayStatus(job)}
          selected={job.id === selectedJobId}
          actions={
            job.status === 'completed' && (
              <ReportPdfButton key={job.id} job={job} />
            )
          }
          onOpenJob={
            isWide ? jobId => navigation.setParams({ job: jobId }) : openJob
          }
        />
      )}
      ListHeaderComponent={
        status === 'completed' ? (
          <View style={styles.mailSwitch}>
            <MailReportsSwitch />
          </View>
        ) : null
      }
      empty={
        siteId || range ? (
          <EmptyState
            icon="filter"
            title={t('jobs.noMatchTitle')}
            message={t('jobs.noMatchMessage')}
            action={{
              variant: 'outline',
              label: t('jobs.clearFilters'),
              onPress: () => setFilter({ site: undefined, ...NO_RANGE }),
            }}
          />
        ) : (
          <EmptyState
            icon="list-check"
            title={t(`jobs.${status}.emptyTitle`)}
            message={t(`jobs.${status}.emptyMessage`)}
          />
        )
      }
    />
  );

  return (
    <Screen
      title={t('common:tabs.PortalJobs')}
      scroll={false}
      actions={
        <>
          <PhoneLiveBadge />
          {isWide ? (
            <Button compact variant="outline" {...proofProps} />
          ) : (
            <IconButton {...proofProps} />
          )}
        </>
      }
      toolbar={
        <Row wrap>
          <PillTabs
            label={t('filter.status')}
            options={STATUSES.map(value => ({
              value,
              label: t(`jobs.${value}.title`),
            }))}
            value={status}
            onChange={value => setFilter({ status: value })}
          />
          <Row wrap={hasLargeText} style={styles.filters}>
            <SiteFilter
              sites={sites}
              siteId={siteId}
              onChange={site => setFilter({ site })}
            />
            <DateRangeField
              compact
              label={t('filter.period')}
              value={range}
              style={styles.filters}
              onChange={setFilter}
              onClear={() => setFilter(NO_RANGE)}
            />
          </Row>
        </Row>
      }
    >
      {jobs.items.length === 0 && !jobs.isLoading ? (
        list
      ) : (
        <ListDetail
          list={list}
          detail={
            <LoadBoundary key={selectedJobId}>
              {selectedJobId && <JobReport jobId={selectedJobId} />}
            </LoadBoundary>
          }
        />
      )}
      {isProofOpen && (
        <ProofDialog
          sites={sites}
          initialSiteId={siteId}
          initialRange={range}
          onClose={() => setIsProofOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexShrink: 1, maxWidth: '100%' },
  mailSwitch: { paddingBottom: SPACE.lg },
});
