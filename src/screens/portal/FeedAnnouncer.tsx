import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { useFeedEvents } from '../../data/core/useFeedEvents';
import { selectActivity, type FeedFilter } from '../../data/portal/useFeed';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsVisible } from '../../hooks/useIsVisible';

const SUMMARY_DELAY_MS = 5000;

/** Tells screen readers how many rows arrived, instead of reading each one. */
export function FeedAnnouncer({ filter }: { filter: FeedFilter }): ReactNode {
  const { t } = useTranslation('portal');
  const isVisible = useIsVisible();
  const countRef = useRef(0);
  const [isCollecting, setIsCollecting] = useState(false);
  const [summary, setSummary] = useState('');
  useAnnouncement(summary);

  useFeedEvents(events => {
    const rowCount = selectActivity(events, filter).filter(
      event => event.type !== 'task_undone',
    ).length;
    if (isVisible && rowCount > 0) {
      countRef.current += rowCount;
      setIsCollecting(true);
      // A live region repeats an equal summary only after it was emptied.
      setSummary('');
    }
  });

  useEffect(() => {
    if (!isCollecting) {
      return;
    }
    const timer = setTimeout(() => {
      setSummary(t('feed.summary', { count: countRef.current }));
      setIsCollecting(false);
      countRef.current = 0;
    }, SUMMARY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCollecting, t]);

  return (
    <View role="status" style={styles.hidden}>
      <Text>{summary}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
