import type { ImportResult } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImportCounts } from '../../components/customerImport/ImportCounts';
import { ImportProblemRow } from '../../components/customerImport/ImportProblemRow';
import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useOpenTab } from '../../hooks/useOpenTab';
import { SPACE } from '../../theme/metrics';
import { ImportFrame } from './ImportFrame';

interface Props {
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ result, onRestart }: Props): ReactNode {
  const { t } = useTranslation('records');
  const openTab = useOpenTab();
  return (
    <ImportFrame
      scroll={false}
      secondaryAction={{ label: t('import.chooseOther'), onPress: onRestart }}
      primaryAction={{
        label: t('record.showList'),
        onPress: () => openTab('Customers'),
      }}
    >
      <List
        data={result.problems}
        renderItem={({ item }) => <ImportProblemRow problem={item} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            <EmptyState
              compact
              icon="check"
              title={t('import.doneTitle')}
              message={t(
                result.problems.length > 0
                  ? 'import.doneWithProblems'
                  : 'import.doneMessage',
              )}
            />
            <ImportCounts result={result} />
          </Column>
        }
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
