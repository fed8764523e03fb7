import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../src/components/ui/EmptyState';
import type { BrowserProblem } from './findBrowserProblem';

export function BrowserProblemPage({
  problem,
}: {
  problem: BrowserProblem;
}): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="lock"
        headingLevel={1}
        title={t(`${problem}.title`)}
        message={t(`${problem}.message`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
