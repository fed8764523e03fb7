import { useNavigation } from '@react-navigation/native';
import type { SyncProblem } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { SyncBadge } from '../../components/ui/SyncBadge';
import { useProblemActions } from '../../data/office/useSyncProblems';
import { useIsWide } from '../../hooks/useIsWide';
import { useSaveAction } from '../../hooks/useSaveAction';

interface Props {
  problem: SyncProblem;
  showsJob: boolean;
}

export function SyncProblemActions({ problem, showsJob }: Props): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const saveWrite = useSaveAction();
  const { applyRemedy, dismissProblem, isRemedyPending } =
    useProblemActions(problem);
  const [isConfirming, setIsConfirming] = useState(false);
  const isWide = useIsWide();
  const buttonStyle = !isWide && styles.phoneButton;
  const { remedy, job } = problem;
  return (
    <Row wrap>
      {isRemedyPending && <SyncBadge state="pending" />}
      {!isRemedyPending &&
        remedy !== 'none' &&
        remedy !== 'retry_on_device' && (
          <Button
            compact
            style={!isWide && styles.phoneRemedy}
            label={t(`problem.action.${remedy}`)}
            onPress={() =>
              remedy === 'renew_subscription'
                ? navigation.navigate('Subscription')
                : saveWrite(applyRemedy)
            }
          />
        )}
      {showsJob && job && (
        <Button
          compact
          variant="outline"
          style={buttonStyle}
          label={t('openJob')}
          onPress={() => navigation.navigate('Report', { jobId: job.id })}
        />
      )}
      {!problem.dismissed && (
        <Button
          compact
          variant="outline"
          style={buttonStyle}
          label={t('problem.dismiss')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title={t('problem.dismissTitle')}
        message={t(
          job ? 'problem.dismissMessage' : 'problem.dismissMessageWithoutJob',
        )}
        confirmLabel={t('problem.dismiss')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          saveWrite(dismissProblem);
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  phoneRemedy: { width: '100%' },
  phoneButton: { flexGrow: 1 },
});
