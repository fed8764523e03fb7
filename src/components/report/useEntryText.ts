import {
  formatPosition,
  isReceivedLate,
  toCoordinates,
  type EntryLocation,
} from '@spruceline/contract';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

/** The viewer's id if they are a cleaner, who sees the places of their own entries only. */
export const CleanerIdContext = createContext<string | null>(null);

interface EntryText {
  formatLocation(
    location: EntryLocation,
    authorId: string | null,
  ): string | null;
  /** "received 18:41" for an entry that arrived late. */
  formatDelay(at: string | null, receivedAt: string | null): string | null;
}

export function useEntryText(jobDate: string): EntryText {
  const { t } = useTranslation(['report', 'common']);
  const { formatAddress, formatTimeOn } = useFormat();
  const cleanerId = use(CleanerIdContext);
  return {
    formatLocation(location, authorId) {
      if (cleanerId !== null && cleanerId !== authorId) {
        return null;
      }
      if (location.address !== null) {
        const isAway = location.siteProximity === 'away';
        return joinParts(location.address, isAway && t('common:address.away'));
      }
      const position = toCoordinates(location.lat, location.lng);
      return joinParts(
        formatAddress(location),
        position && formatPosition(position),
      );
    },
    formatDelay: (at, receivedAt) =>
      at !== null && receivedAt !== null && isReceivedLate(at, receivedAt)
        ? t('received', { time: formatTimeOn(receivedAt, jobDate) })
        : null,
  };
}
