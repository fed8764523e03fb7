import type { IrregularityCategory, Severity } from '@spruceline/contract';

/** Stored on the device: later releases must keep reading this shape. */
export interface IrregularityDraft {
  id: string;
  category: IrregularityCategory | null;
  severity: Severity;
  description: string;
  photoFileName: string | null;
}

export function getDraftName(jobId: string): string {
  return `irregularity:${jobId}`;
}

export function isDraftEmpty(draft: IrregularityDraft): boolean {
  return (
    draft.category === null &&
    draft.description.trim() === '' &&
    draft.photoFileName === null
  );
}
