import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenJob(): (jobId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    jobId => navigation.navigate('Report', { jobId }),
    [navigation],
  );
}
