import type {
  ImportOutcome,
  ImportProblem,
  ImportResult,
  RecordDifference,
} from '@spruceline/contract';
import { partition } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImportCounts } from '../../components/customerImport/ImportCounts';
import { ImportOutcomeRow } from '../../components/customerImport/ImportOutcomeRow';
import { ImportProblemRow } from '../../components/customerImport/ImportProblemRow';
import { DifferenceRow } from '../../components/customers/DifferenceRow';
import { Column } from '../../components/layout/Column';
import { List } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { PillTabs } from '../../components/ui/PillTabs';
import { SPACE } from '../../theme/metrics';
import { ImportFrame } from './ImportFrame';

// Rows that need attention come first.
const GROUPS = ['problems', 'updated', 'created'] as const;

type PreviewItem = ImportProblem | ImportOutcome | RecordDifference;

interface Props {
  result: ImportResult;
  error: unknown;
  onCommit: () => void;
  onBack: () => void;
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  if ('code' in item) {
    return <ImportProblemRow problem={item} />;
  }
  return 'rows' in item ? (
    <ImportOutcomeRow outcome={item} />
  ) : (
    <DifferenceRow difference={item} />
  );
}

export function PreviewStep({
  result,
  error,
  onCommit,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const [created, updated] = partition(
    result.outcomes ?? [],
    outcome => outcome.action === 'created',
  );
  const itemsByGroup = {
    problems: result.problems,
    updated: updated.flatMap(outcome => [outcome, ...outcome.differences]),
    created,
  };
  const groups = GROUPS.filter(name => itemsByGroup[name].length > 0);
  const [group, setGroup] = useState(groups[0]);
  const replacedFields = new Set(
    updated
      .flatMap(outcome => outcome.differences)
      .flatMap(difference => difference.fields)
      .filter(({ from }) => from !== null)
      .map(({ field }) => field),
  );
  const count = result.created + result.updated;

  return (
    <ImportFrame
      step="preview"
      scroll={false}
      error={error}
      secondaryAction={{
        label: t('common:actions.back'),
        'aria-label': t('import.previousStep'),
        onPress: onBack,
      }}
      primaryAction={{
        label: t('import.commit', { count }),
        disabled: count === 0,
        onPress: onCommit,
      }}
    >
      <List<PreviewItem>
        data={group ? itemsByGroup[group] : []}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ImportCounts result={result} />
            {count === 0 && <Notice message={t('import.nothingToImport')} />}
            {replacedFields.has('email') && (
              <Notice variant="warning" message={t('import.endsAccess')} />
            )}
            {(replacedFields.has('active') ||
              replacedFields.has('archived')) && (
              <Notice variant="warning" message={t('import.changesJobs')} />
            )}
            {group && (
              <PillTabs
                label={t('import.step.preview')}
                options={groups.map(value => ({
                  value,
                  label: t(`import.${value}`),
                }))}
                value={group}
                onChange={setGroup}
              />
            )}
          </Column>
        }
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
