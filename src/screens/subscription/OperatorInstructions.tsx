import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { RowFrame } from '../../components/ui/RowFrame';
import { SectionCard } from '../../components/ui/SectionCard';
import { Text } from '../../components/ui/Text';
import { useAccountActions } from '../../data/account/useAccountActions';
import { useServerHost } from '../../data/account/useServerHost';
import { useSession } from '../../data/account/useSession';
import { useOnlineMutation } from '../../data/core/useOnlineMutation';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useSubscriptionStatus } from './useSubscriptionStatus';

export function OperatorInstructions(): ReactNode {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { company } = useSession();
  const host = useServerHost();
  const status = useSubscriptionStatus();
  const refresh = useOnlineMutation(useAccountActions().refreshSession);
  return (
    <>
      <SectionCard title={t('subscription.operator.title')}>
        <Text>{t('subscription.operator.message', { host })}</Text>
        <RowFrame>
          <Text selectable variant="label" style={styles.companyId}>
            {company.id}
          </Text>
        </RowFrame>
      </SectionCard>
      {refresh.isError && (
        <Notice variant="error" message={getErrorMessage(refresh.error)} />
      )}
      {refresh.isSuccess && <Notice message={status} />}
      <Button
        label={t('subscription.operator.check')}
        loading={refresh.isPending}
        onPress={refresh.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ companyId: { flex: 1 } });
