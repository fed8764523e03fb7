import { useNavigation } from '@react-navigation/native';
import {
  type Customer,
  type CustomerSummary,
  foldText,
  toSearchTerms,
} from '@spruceline/contract';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { SiteRow } from '../../components/sites/SiteRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { SearchField } from '../../components/ui/SearchField';
import { sortSites } from './sortSites';

interface Props {
  customer: Customer;
  summary: CustomerSummary | undefined;
}

export function CustomerSites({
  customer: { id: customerId, sites },
  summary,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const sortedSites = useMemo(() => sortSites(sites), [sites]);
  const terms = toSearchTerms(searchText);
  const addSite = (): void => navigation.navigate('SiteEdit', { customerId });

  return (
    <>
      {sites.length > 0 && (
        <Row>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            style={styles.search}
          />
          <IconButton
            variant="primary"
            icon="plus"
            label={t('site.add')}
            onPress={addSite}
          />
        </Row>
      )}
      <List
        data={sortedSites.filter(site =>
          terms.every(term =>
            foldText(`${site.name} ${site.address}`).includes(term),
          ),
        )}
        keyExtractor={site => site.id}
        renderItem={({ item: site }) => (
          <SiteRow
            site={site}
            activity={summary?.sites.find(({ siteId }) => siteId === site.id)}
            onPress={() =>
              navigation.navigate('Site', { customerId, siteId: site.id })
            }
          />
        )}
        empty={
          sites.length > 0 ? (
            <EmptyState
              icon="magnifying-glass"
              title={t('common:state.noMatches')}
            />
          ) : (
            <EmptyState
              icon="building"
              title={t('site.emptyTitle')}
              message={t('site.emptyCaption')}
              action={{ label: t('site.add'), icon: 'plus', onPress: addSite }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
