import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import type { UnsentGroup } from '../../types/UnsentGroup';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';
import { Text } from '../ui/Text';
import { UnsentItemRow } from './UnsentItemRow';

interface Props {
  group: UnsentGroup;
  /** Given when the failed record can be corrected in its form. */
  onEdit?: () => void;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentGroupCard({
  group,
  onEdit,
  onRetry,
  onDiscard,
}: Props): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { subject } = group;
  const hasFailed = group.failedIds.length > 0;
  return (
    <SectionCard
      title={subject}
      icon={hasFailed ? 'circle-exclamation' : 'cloud-arrow-up'}
      iconColor={hasFailed ? 'danger' : 'caution'}
    >
      {group.rows.map(row => (
        <UnsentItemRow key={row.id} row={row} />
      ))}
      {hasFailed && group.isReported && (
        <Text variant="caption" style={styles.note}>
          {t(group.isWaitingForAdmin ? 'waitingForOffice' : 'reported')}
        </Text>
      )}
      {hasFailed && (
        <Row wrap gap="sm">
          <Button
            compact
            variant="outline"
            label={t('common:actions.discard')}
            aria-label={`${t('common:actions.discard')}: ${subject}`}
            onPress={onDiscard}
            style={styles.button}
          />
          <Button
            compact
            variant={onEdit ? 'outline' : undefined}
            icon="rotate-right"
            label={t('common:actions.retry')}
            aria-label={`${t('common:actions.retry')}: ${subject}`}
            onPress={onRetry}
            style={styles.button}
          />
          {onEdit && (
            <Button
              compact
              icon="pen"
              label={t('common:actions.edit')}
              aria-label={`${t('common:actions.edit')}: ${subject}`}
              onPress={onEdit}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.xs },
  button: { flexGrow: 1 },
});
