import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui/Icon';
import { type JobFilters, NO_WORKER } from './jobFilters';

export type PlanningActions = Record<
  'planJob' | 'repeats' | 'handOver',
  { label: string; icon: IconName; onPress: () => void }
>;

/** The forms open with the date, customer and worker that are on screen. */
export function usePlanningActions(
  date: string,
  filters: JobFilters,
): PlanningActions {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const { customerId } = filters;
  const workerId =
    filters.workerId === NO_WORKER ? undefined : filters.workerId;
  return {
    planJob: {
      label: t('form.newJob'),
      icon: 'plus',
      onPress: () =>
        navigation.navigate('JobEdit', { date, customerId, workerId }),
    },
    repeats: {
      label: t('repeat.title'),
      icon: 'repeat',
      onPress: () => navigation.navigate('Repeats'),
    },
    handOver: {
      label: t('handOver.action'),
      icon: 'people-arrows',
      onPress: () => navigation.navigate('HandOver', { date, workerId }),
    },
  };
}
