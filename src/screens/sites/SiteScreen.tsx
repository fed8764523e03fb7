import type { UpdateSite } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { TaskListRow } from '../../components/sites/TaskListRow';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { SectionCard } from '../../components/ui/SectionCard';
import { SyncBadge } from '../../components/ui/SyncBadge';
import { Text } from '../../components/ui/Text';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { useCustomerSummary } from '../../data/customers/useCustomerActivity';
import { useCustomer } from '../../data/customers/useCustomers';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme/metrics';
import type { StackScreenProps } from '../../types/routes/params';
import { MissingRecord } from '../customers/MissingRecord';
import { useSaveCustomerChanges } from '../customers/useSaveCustomerChanges';
import { SiteLocationCard } from './SiteLocationCard';
import { SiteStatusActions } from './SiteStatusActions';

export function SiteScreen({
  navigation,
  route,
}: StackScreenProps<'Site'>): ReactNode {
  const { t } = useTranslation('records');
  const isWide = useIsWide();
  const { customerId, siteId } = route.params;
  const { customer, ...query } = useCustomer(customerId);
  const activity = useCustomerSummary(customerId)?.sites.find(
    candidate => candidate.siteId === siteId,
  );
  const syncState = useSyncStates().get(customerId);
  const saveChanges = useSaveCustomerChanges();
  const site = customer?.sites.find(({ id }) => id === siteId);

  if (!customer || !site) {
    return <MissingRecord title={t('site.title')} query={query} />;
  }

  const editSite = (areaId?: string): void =>
    navigation.navigate('SiteEdit', { customerId, siteId, areaId });
  const updateSite = (fields: UpdateSite): boolean =>
    saveChanges(customer, { type: 'update_site', id: siteId, fields });
  const areas = site.areas.filter(area => !area.archived);
  const planButton = customer.active && !site.archived && areas.length > 0 && (
    <Button
      compact={isWide}
      icon="plus"
      label={t('jobs.plan')}
      onPress={() => navigation.navigate('JobEdit', { siteId })}
    />
  );

  return (
    <Screen
      title={site.name}
      subtitle={customer.name}
      footer={!isWide && planButton}
      actions={
        <>
          {isWide && planButton}
          <IconButton icon="pen" label={t('site.edit')} onPress={editSite} />
        </>
      }
    >
      {syncState && (
        <Row>
          <SyncBadge state={syncState} />
        </Row>
      )}
      {site.archived && (
        <Notice
          variant="warning"
          icon="box-archive"
          title={t('field.archived')}
          message={t('site.archivedMessage')}
          action={{
            label: t('site.restore'),
            onPress: () => updateSite({ archived: false }),
          }}
        />
      )}
      <TwoColumns
        left={
          <>
            <SiteLocationCard
              site={site}
              lastStart={activity?.lastStart}
              onAccept={updateSite}
              onEdit={editSite}
            />
            <SectionCard title={t('field.accessNotes')}>
              {site.accessNotes === '' ? (
                <BarRow
                  color="inkMuted"
                  title={t('site.addAccessNotes')}
                  caption={t('site.accessHint')}
                  onPress={editSite}
                />
              ) : (
                <Column gap="xs" style={styles.notes}>
                  <Text selectable>{site.accessNotes}</Text>
                  <Text variant="caption">{t('site.accessHint')}</Text>
                </Column>
              )}
            </SectionCard>
          </>
        }
        right={
          <>
            <SectionCard title={t('area.title')} caption={t('area.order')}>
              {areas.length === 0 && (
                <BarRow
                  icon="plus"
                  title={t('area.add')}
                  caption={t('area.addHint')}
                  onPress={editSite}
                />
              )}
              {areas.map(({ id, name, type, defaultTasks }) => (
                <TaskListRow
                  key={id}
                  name={name}
                  areaType={type}
                  tasks={defaultTasks}
                  onPress={() => editSite(id)}
                />
              ))}
            </SectionCard>
            {!site.archived && (
              <SiteStatusActions
                customer={customer}
                site={site}
                canDelete={activity?.hasJobs === false}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { padding: SPACE.xs },
});
