import type { EntryLocation } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

interface Entry extends Omit<EntryLocation, 'lng'> {
  isPending?: boolean;
}

/** The server resolves addresses, so an unsent entry with a position has none yet. */
export function useEntryAddress(): (entry: Entry) => string {
  const { t } = useTranslation('cleaner');
  const { formatAddress } = useFormat();
  return entry =>
    entry.isPending && entry.lat !== null
      ? t('job.addressPending')
      : formatAddress(entry);
}
