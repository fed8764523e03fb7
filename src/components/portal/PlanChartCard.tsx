import type { DayTotals, JobSummary } from '@spruceline/contract';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { BarChart, type Bar } from '../ui/BarChart';
import { SectionCard } from '../ui/SectionCard';
import { Text } from '../ui/Text';

interface Props {
  days: DayTotals[];
  /** Added to their day's bar, but not to the totals. */
  runningJobs: JobSummary[];
}

export function PlanChartCard({ days, runningJobs }: Props): ReactNode {
  const { t } = useTranslation(['portal', 'common']);
  const format = useFormat();
  const taskCount = sumBy(days, day => day.taskCount);
  const doneCount = sumBy(days, day => day.doneCount);
  const missedCount = sumBy(days, day => day.missedCount);

  function createBar(day: DayTotals): Bar {
    const parts = [day, ...runningJobs.filter(job => job.date === day.date)];
    const value = sumBy(parts, part => part.doneCount);
    const target = sumBy(parts, part => part.taskCount);
    return {
      key: day.date,
      value,
      target,
      color: parts.length > 1 ? 'info' : 'action',
      description: joinParts(
        format.formatDay(day.date),
        target > 0
          ? t('common:tasks.progress', { done: value, count: target })
          : t('chart.noVisit'),
        day.missedCount > 0 && t('chart.missed', { count: day.missedCount }),
      ),
    };
  }

  return (
    <SectionCard
      title={t('chart.title')}
      caption={t('chart.period', { count: days.length })}
      contentStyle={styles.content}
    >
      <View accessible style={styles.summary}>
        {taskCount > 0 ? (
          <>
            <Text variant="display">
              {format.formatPercent(doneCount / taskCount)}
            </Text>
            <Text variant="caption">
              {t('common:tasks.progress', {
                done: doneCount,
                count: taskCount,
              })}
            </Text>
            <Text variant="caption">
              {t('chart.jobs', { count: sumBy(days, day => day.jobCount) })}
            </Text>
          </>
        ) : (
          <Text variant="caption">{t('chart.empty')}</Text>
        )}
        {missedCount > 0 && (
          <Text variant="caption" color="caution">
            {t('chart.missed', { count: missedCount })}
          </Text>
        )}
      </View>
      <View style={styles.chart}>
        <BarChart
          label={t('chart.period', { count: days.length })}
          bars={days.map(createBar)}
          startLabel={format.formatDate(days[0]?.date ?? format.today, 'short')}
          endLabel={format.formatDay(days.at(-1)?.date ?? format.today)}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  summary: { minWidth: 150, maxWidth: '100%' },
  chart: { flexGrow: 1, flexBasis: 240 },
});
