import { severitySchema } from '@spruceline/contract';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail } from '../../components/layout/ListDetail';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { IrregularityRow } from '../../components/office/IrregularityRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { PillTabs } from '../../components/ui/PillTabs';
import { Select } from '../../components/ui/Select';
import { useIrregularities } from '../../data/office/useIrregularities';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes/params';
import { IrregularityDetail } from './IrregularityDetail';

const STATUSES = ['open', 'resolved'] as const;
const SEVERITIES = [...severitySchema.options].reverse();

export function IrregularitiesScreen({
  route: { params },
  navigation,
}: StackScreenProps<'Irregularities'>): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const now = useNow();
  const isWide = useIsWide();
  const status = params?.status === 'resolved' ? 'resolved' : 'open';
  const severity = SEVERITIES.find(value => value === params?.severity);
  const list = useIrregularities({ resolved: status === 'resolved', severity });
  const selectedId = isWide ? params?.irregularityId : undefined;
  const firstId = list.items[0]?.id;

  // Stored, so that a new first row does not replace the detail that is being read.
  useEffect(() => {
    if (isWide && !selectedId && firstId) {
      navigation.setParams({ irregularityId: firstId });
    }
  }, [navigation, isWide, selectedId, firstId]);

  const rows = (
    <List
      key={`${status}/${severity}`}
      data={list.items}
      query={list}
      keyExtractor={irregularity => irregularity.id}
      empty={
        <EmptyState
          icon="circle-check"
          title={t(`irregularities.${status}.emptyTitle`)}
          message={t(
            severity
              ? 'irregularities.noMatch'
              : `irregularities.${status}.emptyMessage`,
          )}
        />
      }
      renderItem={({ item }) => (
        <IrregularityRow
          showsDescription
          irregularity={item}
          now={now}
          selected={item.id === selectedId}
          onPress={() =>
            isWide
              ? navigation.setParams({ irregularityId: item.id })
              : navigation.navigate('Irregularity', { irregularityId: item.id })
          }
        />
      )}
    />
  );

  return (
    <Screen
      title={t('irregularities.title')}
      scroll={false}
      toolbar={
        <Row wrap>
          <PillTabs
            label={t('irregularities.status')}
            options={STATUSES.map(value => ({
              value,
              label: t(`irregularities.${value}.label`),
            }))}
            value={status}
            onChange={value =>
              navigation.setParams({ status: value, irregularityId: undefined })
            }
          />
          <Select
            compact
            label={t('irregularities.severity')}
            options={[
              { value: undefined, label: t('irregularities.anySeverity') },
              ...SEVERITIES.map(value => ({
                value,
                label: t(`common:severity.${value}`),
              })),
            ]}
            value={severity}
            onChange={value =>
              navigation.setParams({
                severity: value,
                irregularityId: undefined,
              })
            }
          />
        </Row>
      }
    >
      {selectedId || firstId || list.isLoading ? (
        <ListDetail
          list={rows}
          detail={
            selectedId && (
              <IrregularityDetail
                key={selectedId}
                irregularityId={selectedId}
              />
            )
          }
        />
      ) : (
        rows
      )}
    </Screen>
  );
}
