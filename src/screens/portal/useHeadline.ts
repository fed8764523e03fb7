import type { LiveOverview } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { selectHeadline } from '../../data/portal/headline';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';

/** A longer name would push the rest of the sentence out of a phone's headline. */
const MAX_NAME_LENGTH = 36;

function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trim()}…`
    : name;
}

export function useHeadline(overview: LiveOverview | undefined): string {
  const { t } = useTranslation(['portal', 'common']);
  const format = useFormat();
  const now = useNow();
  if (!overview) {
    return t('common:tabs.Live');
  }
  const headline = selectHeadline(overview, now, format.zoneOffsets);
  if (!headline) {
    return t('headline.none');
  }
  const { kind, job, siteCount = 1 } = headline;
  return t(`headline.${kind}`, {
    count: siteCount,
    site: shortenName(job.siteName),
    date: format.formatDate(job.date, kind === 'earlier' ? 'medium' : 'long'),
    time: job.lastEntryAt && format.formatTimeOn(job.lastEntryAt, format.today),
  });
}
