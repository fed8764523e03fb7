import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Grid } from '../../components/layout/Grid';
import { PlacementContext } from '../../components/layout/PlacementContext';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { ProfileHeader } from '../../components/ui/ProfileHeader';
import { WorkerBadges } from '../../components/workers/WorkerBadges';
import { usePendingWrites } from '../../data/core/usePendingWrites';
import { useSyncStates } from '../../data/core/useUnsentWork';
import { joinParts } from '../../i18n/joinParts';
import { AccessCard } from './AccessCard';
import { ActivityCard } from './ActivityCard';
import { UpcomingJobsCard } from './UpcomingJobsCard';
import { WorkerLoader } from './WorkerLoader';

const TWO_COLUMN_WINDOW_WIDTH = 1200;

export function WorkerDetail({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const navigation = useNavigation();
  const isPane = use(PlacementContext) === 'pane';
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_WINDOW_WIDTH;
  const syncState = useSyncStates().get(workerId);
  const isOnServer =
    usePendingWrites(
      write => write.kind === 'user.create' && write.recordId === workerId,
    ).length === 0;
  const editButton = (
    <IconButton
      icon="pen"
      label={t('form.edit')}
      onPress={() => navigation.navigate('WorkerEdit', { workerId })}
    />
  );

  return (
    <WorkerLoader workerId={workerId}>
      {worker => (
        <Screen
          title={t('worker')}
          pageTitle={worker.name}
          hideHeader={isPane}
          actions={editButton}
        >
          <ProfileHeader
            name={worker.name}
            caption={joinParts(t(`common:role.${worker.role}`), worker.email)}
            action={isPane && editButton}
          >
            <WorkerBadges worker={worker} syncState={syncState} />
          </ProfileHeader>
          {isOnServer && <ActivityCard workerId={workerId} />}
          <Grid
            columnCount={hasTwoColumns && worker.role === 'cleaner' ? 2 : 1}
          >
            <AccessCard worker={worker} />
            {worker.role === 'cleaner' && (
              <UpcomingJobsCard workerId={workerId} />
            )}
          </Grid>
        </Screen>
      )}
    </WorkerLoader>
  );
}
