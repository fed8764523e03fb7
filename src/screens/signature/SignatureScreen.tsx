import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { StackScreenProps } from '../../types/routes/params';
import { JobLoader } from '../jobRun/JobLoader';
import { SignatureGate } from './SignatureGate';

export function SignatureScreen({
  route,
  navigation,
}: StackScreenProps<'Signature'>): ReactNode {
  const { t } = useTranslation('cleaner');
  const { jobId } = route.params;

  // On iOS, a stroke from left to right would trigger the back gesture.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <GestureHandlerRootView>
      <JobLoader
        key={jobId}
        keepsMounted
        jobId={jobId}
        title={t('signature.title')}
      >
        {job => <SignatureGate job={job} />}
      </JobLoader>
    </GestureHandlerRootView>
  );
}
