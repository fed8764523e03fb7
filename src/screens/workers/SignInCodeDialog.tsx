import type { User } from '@spruceline/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeDigits } from '../../components/account/CodeDigits';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useServerUrl } from '../../data/account/useServerUrl';
import { useIssueSignInCode } from '../../data/workers/useInvitation';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useFormat } from '../../i18n/useFormat';

interface Props {
  user: Pick<User, 'id' | 'name' | 'email'>;
  onClose: () => void;
}

/** Issues a new code each time it is mounted. */
export function SignInCodeDialog({ user, onClose }: Props): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { formatTime } = useFormat();
  const serverUrl = useServerUrl();
  const getErrorMessage = useErrorMessage();
  const { mutate: issueCode, data, error } = useIssueSignInCode();

  useEffect(() => issueCode(user.id), [issueCode, user.id]);

  return (
    <Dialog
      title={t('code.title', { name: user.name })}
      message={t('code.steps', { address: serverUrl, email: user.email })}
      onClose={onClose}
      actions={
        <Button compact label={t('common:actions.done')} onPress={onClose} />
      }
    >
      {!data && !error && <Skeleton count={1} height={84} />}
      {error && (
        <Notice
          variant="error"
          message={getErrorMessage(error)}
          action={{
            label: t('common:actions.retry'),
            onPress: () => issueCode(user.id),
          }}
        />
      )}
      {data && (
        <>
          <View
            accessible
            role="img"
            aria-label={t('code.label', { digits: [...data.code].join(' ') })}
          >
            <CodeDigits code={data.code} />
          </View>
          <Text variant="caption" align="center">
            {t('code.validity', { time: formatTime(data.expiresAt) })}
          </Text>
        </>
      )}
    </Dialog>
  );
}
