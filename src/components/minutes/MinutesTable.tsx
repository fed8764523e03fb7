import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsExtraWide } from '../../hooks/useIsExtraWide';
import { Row } from '../layout/Row';
import { ShowMore } from '../office/ShowMore';
import { SectionCard } from '../ui/SectionCard';
import { Text } from '../ui/Text';
import {
  COLUMN_WIDTHS,
  MinutesRow,
  type TableColumn,
  type TableTotal,
} from './MinutesRow';

const INITIAL_ROW_COUNT = 15;

interface Props {
  title: string;
  totals: TableTotal[];
  onOpen: (id: string) => void;
}

export function MinutesTable({ title, totals, onOpen }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const hasColumns = useIsExtraWide();
  const rows = orderBy(totals, ['minutes'], ['desc']);
  const columns: TableColumn[] = hasColumns ? ['jobCount', 'minutes'] : [];
  if (hasColumns && rows[0]?.workerMinutes !== undefined) {
    columns.push('workerMinutes');
  }
  return (
    <SectionCard title={title}>
      {hasColumns && (
        <Row aria-hidden gap="md" style={styles.header}>
          <Text variant="caption" style={styles.name}>
            {t('table.name')}
          </Text>
          {columns.map(column => (
            <Text
              key={column}
              variant="caption"
              align="right"
              style={{ width: COLUMN_WIDTHS[column] }}
            >
              {t(`table.${column}`)}
            </Text>
          ))}
        </Row>
      )}
      <ShowMore
        items={rows}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={total => (
          <MinutesRow
            key={total.id}
            total={total}
            columns={columns}
            maxMinutes={rows[0]?.minutes ?? 0}
            onPress={() => onOpen(total.id)}
          />
        )}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // Matches a row's padding and chevron.
  header: { paddingLeft: 14, paddingRight: 42 },
  name: { flex: 1 },
});
