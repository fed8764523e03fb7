import { HOUR_MS, type JobSummary } from '@spruceline/contract';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';

const MAX_IDLE_MS = 2 * HOUR_MS;

interface FinishTime {
  /** The time to record. Undefined means the moment of saving. */
  chosenAt: string | undefined;
  /** `chosenAt`, or the current time. */
  previewAt: string;
  /** The time of the last entry while the cleaner has to choose, otherwise null. */
  idleSince: string | null;
  chooseTime: (at: string | undefined) => void;
}

/** Asks for the end of work when the job's last entry is over 2 hours old. */
export function useFinishTime({ lastEntryAt }: JobSummary): FinishTime {
  const now = useNow();
  const [choice, setChoice] = useState<{ at: string | undefined }>();
  const isIdle =
    lastEntryAt !== null && now - Date.parse(lastEntryAt) > MAX_IDLE_MS;
  return {
    chosenAt: choice?.at,
    previewAt: choice?.at ?? new Date(now).toISOString(),
    idleSince: isIdle && !choice ? lastEntryAt : null,
    chooseTime: at => setChoice({ at }),
  };
}
