import { type JobSummary, needsTimeCheck } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Row } from '../layout/Row';
import { BarRow } from '../ui/BarRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  job: JobSummary;
  onPress: () => void;
}

export function MinutesJobRow({ job, onPress }: Props): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDay, formatNames, formatNumber, formatTimeOn } = useFormat();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const times = [job.startedAt, job.finishedAt].map(
    instant => instant && formatTimeOn(instant, job.date),
  );
  const workerNames = formatNames(job.workers.map(worker => worker.name));
  const invoiceColor = job.invoiced ? 'accent' : 'inkMuted';
  return (
    <BarRow
      title={job.siteName}
      caption={joinParts(formatDay(job.date), times.join('–'))}
      color={needsTimeCheck(job) ? 'caution' : invoiceColor}
      numberOfLines={2}
      onPress={onPress}
      trailing={
        <>
          {isWide && (
            <View style={styles.work}>
              <Text numberOfLines={1}>{workerNames}</Text>
              <Text variant="caption">
                {joinParts(
                  t('common:tasks.progress', {
                    done: job.doneCount,
                    count: job.taskCount,
                  }),
                  t(job.signatureId ? 'signed' : 'notSigned'),
                )}
              </Text>
            </View>
          )}
          <View
            style={[
              !hasLargeText && styles.amount,
              isWide && styles.wideAmount,
            ]}
          >
            <Text variant="label">
              {t('common:time.minutes', {
                minutes: formatNumber(job.minutes ?? 0),
              })}
            </Text>
            <Text variant="caption" color={invoiceColor}>
              {t(job.invoiced ? 'invoiced' : 'notInvoicedShort')}
            </Text>
          </View>
        </>
      }
    >
      {needsTimeCheck(job) && (
        <Row gap="xs">
          <Icon name="clock" size={11} color="caution" />
          <Text variant="caption" weight="medium" color="caution">
            {t('checkTimes')}
          </Text>
        </Row>
      )}
    </BarRow>
  );
}

const styles = StyleSheet.create({
  work: { flex: 1 },
  amount: { alignItems: 'flex-end' },
  wideAmount: { width: 140 },
});
