import {
  addDays,
  dateSchema,
  getWeekStart,
  idSchema,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { WeekGrid } from '../../components/planning/WeekGrid';
import { WeekNavigator } from '../../components/planning/WeekNavigator';
import { WeekStrip } from '../../components/planning/WeekStrip';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PillTabs } from '../../components/ui/PillTabs';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import type { TabScreenProps } from '../../types/routes/params';
import { DayView } from './DayView';
import { JobFilterBar } from './JobFilterBar';
import { countFilters, NO_FILTERS, parseJobFilters } from './jobFilters';
import { PhoneJobTools } from './PhoneJobTools';
import { useJobCalendar } from './useJobCalendar';
import { usePlanningActions } from './usePlanningActions';

export function JobsScreen({
  navigation,
  route: { params },
}: TabScreenProps<'Jobs'>): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { formatDateRange, formatDay, today } = useFormat();
  const isWide = useIsWide();
  const view = isWide && params?.view !== 'day' ? 'week' : 'day';
  const date = dateSchema.safeParse(params?.date).data ?? today;
  const filters = parseJobFilters(params);
  const calendar = useJobCalendar(date, filters);
  const actions = usePlanningActions(date, filters);
  const { setParams } = navigation;

  const setDate = (value: string | undefined): void =>
    setParams({ date: value, jobId: undefined });
  const weekStart = getWeekStart(date);
  const jobs = view === 'week' ? calendar.weekJobs : calendar.dayJobs;
  const completedCount = jobs.filter(job => job.status === 'completed').length;
  const subtitle = joinParts(
    view === 'week'
      ? formatDateRange(weekStart, addDays(weekStart, 6))
      : formatDay(date),
    jobs.length > 0 && t('jobs.count', { count: jobs.length }),
    completedCount > 0 &&
      (isWide || date === today) &&
      t('jobs.completedCount', { count: completedCount }),
  );
  const todayButton = date !== today && (
    <Button
      compact
      variant="text"
      label={t('common:time.today')}
      onPress={() => setDate(undefined)}
    />
  );
  const empty =
    countFilters(filters) > 0 ? (
      <EmptyState
        icon="sliders"
        title={t('filter.empty')}
        action={{
          variant: 'outline',
          label: t('filter.clear'),
          onPress: () => setParams(NO_FILTERS),
        }}
      />
    ) : (
      <EmptyState
        icon="calendar-days"
        title={t(`jobs.empty.${view}`)}
        message={t('jobs.empty.message')}
        action={actions.planJob}
      />
    );

  return (
    <Screen
      scroll={false}
      title={t('common:tabs.Jobs')}
      subtitle={subtitle}
      actions={
        isWide ? (
          <>
            <Button compact variant="outline" {...actions.repeats} />
            <Button compact variant="outline" {...actions.handOver} />
            <Button compact {...actions.planJob} />
          </>
        ) : (
          <>
            {todayButton}
            <IconButton variant="primary" {...actions.planJob} />
          </>
        )
      }
    >
      {isWide && (
        <Row wrap gap="md" justify="space-between">
          <Row gap="md">
            <PillTabs
              label={t('jobs.view.label')}
              options={(['day', 'week'] as const).map(value => ({
                value,
                label: t(`jobs.view.${value}`),
              }))}
              value={view}
              onChange={value =>
                setParams({
                  view: value === 'day' ? value : undefined,
                  jobId: undefined,
                })
              }
            />
            <WeekNavigator date={date} onChange={setDate} />
            {todayButton}
          </Row>
          <JobFilterBar filters={filters} onChange={setParams} />
        </Row>
      )}
      {view === 'week' ? (
        <WeekGrid
          days={calendar.days}
          jobs={calendar.weekJobs}
          query={calendar.query}
          empty={empty}
          onOpenDay={day => setParams({ date: day, view: 'day' })}
          onOpenJob={jobId => navigation.navigate('Report', { jobId })}
        />
      ) : (
        <DayView
          date={date}
          calendar={calendar}
          empty={empty}
          selectedJobId={idSchema.safeParse(params?.jobId).data}
          onSelectJob={jobId => setParams({ jobId })}
        >
          {!isWide && <WeekNavigator date={date} onChange={setDate} />}
          <WeekStrip
            days={calendar.days}
            selectedDate={date}
            onSelect={setDate}
          />
          {!isWide && (
            <PhoneJobTools
              actions={actions}
              filters={filters}
              onChange={setParams}
            />
          )}
        </DayView>
      )}
    </Screen>
  );
}
