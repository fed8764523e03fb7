import { groupBy, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';
import { List } from '../ui/List';
import type { QueryStatus } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PlannedJob } from './JobStatusLine';
import { WeekJobTile } from './WeekJobTile';
import type { DayCount } from './WeekStrip';

interface Props {
  days: DayCount[];
  jobs: PlannedJob[];
  query: QueryStatus;
  empty: ReactNode;
  onOpenDay: (date: string) => void;
  onOpenJob: (jobId: string) => void;
}

/** A column for each day. Row n of the virtualised list holds each day's n-th job. */
export function WeekGrid({
  days,
  jobs,
  query,
  empty,
  onOpenDay,
  onOpenJob,
}: Props): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { formatDate, today } = useFormat();
  const colors = useColors();
  const jobsByDate = groupBy(jobs, job => job.date);
  const rows = range(Math.max(...days.map(day => day.jobCount))).map(rowIndex =>
    days.map(({ date }) => jobsByDate[date]?.[rowIndex]),
  );
  return (
    <Column gap="sm" style={styles.week}>
      <Grid columnCount={days.length}>
        {days.map(({ date, jobCount }) => {
          const isToday = date === today;
          return (
            <Touchable
              key={date}
              onPress={() => onOpenDay(date)}
              style={[
                styles.day,
                { backgroundColor: isToday ? colors.wash : colors.band },
              ]}
            >
              <Text variant="label" color={isToday ? 'accent' : 'ink'}>
                {formatDate(date, 'compact')}
              </Text>
              <Text variant="caption" color={isToday ? 'ink' : undefined}>
                {joinParts(
                  isToday && t('common:time.today'),
                  query.isLoading
                    ? t('common:state.loading')
                    : t('jobs.count', { count: jobCount }),
                )}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
      <List
        data={rows}
        query={query}
        empty={empty}
        skeleton={
          <Grid columnCount={days.length}>
            {days.map(({ date }) => (
              <Skeleton key={date} count={3} height={108} />
            ))}
          </Grid>
        }
        renderItem={({ item: row }) => (
          <Grid columnCount={days.length}>
            {row.map((job, index) =>
              job ? (
                <WeekJobTile
                  key={index}
                  job={job}
                  onPress={() => onOpenJob(job.id)}
                />
              ) : (
                <View key={index} />
              ),
            )}
          </Grid>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
  day: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});
