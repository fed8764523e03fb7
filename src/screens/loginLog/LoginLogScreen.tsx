import { groupBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { LoginEventRow } from '../../components/workers/LoginEventRow';
import { useLoginEvents } from '../../data/workers/useLoginEvents';
import { useUsers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import type { StackScreenProps } from '../../types/routes/params';

export function LoginLogScreen({
  navigation,
  route,
}: StackScreenProps<'LoginLog'>): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { toDate, formatDay } = useFormat();
  const isWide = useIsWide();
  const { users } = useUsers();
  const query = useLoginEvents(route.params?.userId);
  // Each date is followed by its events.
  const rows = useMemo(
    () =>
      Object.entries(groupBy(query.items, event => toDate(event.at))).flat(2),
    [query.items, toDate],
  );
  const userFilter = (
    <Select
      compact
      icon="user"
      label={t('log.user')}
      value={route.params?.userId}
      onChange={userId => navigation.setParams({ userId })}
      options={[
        { value: undefined, label: t('log.everyone') },
        ...users.map(({ id, name, role }) => ({
          value: id,
          label: name,
          caption: t(`common:role.${role}`),
        })),
      ]}
    />
  );

  return (
    <Screen
      title={t('log.title')}
      scroll={false}
      actions={isWide && userFilter}
      toolbar={!isWide && userFilter}
    >
      <List
        query={query}
        data={rows}
        getItemType={row => typeof row}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        empty={
          <EmptyState
            icon="right-to-bracket"
            title={t('log.empty')}
            message={t('log.emptyMessage')}
          />
        }
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <Text variant="label" headingLevel={2} style={styles.day}>
              {formatDay(row, 'long')}
            </Text>
          ) : (
            <LoginEventRow event={row} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
