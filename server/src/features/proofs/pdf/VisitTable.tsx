import { StyleSheet, Text, View } from '@react-pdf/renderer';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Visit } from '../Proof';
import { useFormatter } from './FormatterContext';
import { COLORS, SEVERITY_COLORS, sharedStyles, STATUS_COLORS } from './theme';

function mayExceedPage({ undoneTasks, irregularities }: Visit): boolean {
  return undoneTasks.length > 5 || irregularities.length > 1;
}

export function VisitTable({ visits }: { visits: Visit[] }): ReactNode {
  const { t, ...format } = useFormatter();
  return (
    <View style={styles.table}>
      <View fixed style={[sharedStyles.band, sharedStyles.strong]}>
        <Text style={styles.date}>{t('date')}</Text>
        <Text style={styles.status}>{t('status')}</Text>
        <Text style={styles.time}>{t('time')}</Text>
        <Text style={styles.number}>{t('minutes')}</Text>
        <Text style={styles.number}>{t('tasks')}</Text>
        <Text style={styles.signature}>{t('signature')}</Text>
      </View>
      {visits.map(visit => (
        <View key={visit.id} wrap={mayExceedPage(visit)} style={styles.visit}>
          <View wrap={false} style={styles.row}>
            <Text style={styles.date}>{format.formatDate(visit.date)}</Text>
            <Text
              style={[
                styles.status,
                { color: STATUS_COLORS[visit.visitStatus] },
              ]}
            >
              {format.translateTerm(visit.visitStatus)}
            </Text>
            <Text style={styles.time}>
              {compact([visit.startedAt, visit.finishedAt])
                .map(format.formatTime)
                .join(' – ')}
            </Text>
            <Text style={styles.number}>{visit.minutes}</Text>
            <Text
              style={styles.number}
            >{`${visit.doneCount}/${visit.taskCount}`}</Text>
            <Text
              style={[styles.signature, visit.signerName ? {} : styles.muted]}
            >
              {visit.signerName ?? visit.signatureSkipReason}
            </Text>
          </View>
          {visit.undoneTasks.length > 0 && (
            <Text style={styles.remark}>
              <Text style={styles.notDone}>{t('notDone')}</Text>
              {` · ${visit.undoneTasks.map(format.formatUndoneTask).join('; ')}`}
            </Text>
          )}
          {visit.irregularities.map((irregularity, index) => (
            <Text key={index} style={styles.remark}>
              <Text style={{ color: SEVERITY_COLORS[irregularity.severity] }}>
                {t('irregularity')}
              </Text>
              {` · ${format.formatIrregularity(irregularity)}`}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const DATE_WIDTH = 108;

const styles = StyleSheet.create({
  table: { marginTop: 6, fontSize: 8 },
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4.5,
  },
  date: { width: DATE_WIDTH },
  status: { width: 92 },
  time: { width: 60 },
  number: { width: 42, textAlign: 'right' },
  signature: { flex: 1, paddingLeft: 8 },
  muted: { color: COLORS.inkMuted },
  remark: {
    marginLeft: DATE_WIDTH + 16,
    paddingBottom: 4,
    fontSize: 7.5,
    color: COLORS.inkMuted,
  },
  notDone: { color: COLORS.caution },
  visit: { borderBottomWidth: 0.5, borderBottomColor: COLORS.hairline },
});
