import { useEffect, lazy } from 'react';

const importPickers = (): Promise<typeof import('./PaperPickers')> =>
  import('./PaperPickers');

export const DayPicker = lazy(async () => ({
  default: (await importPickers()).DayPicker,
}));
export const RangePicker = lazy(async () => ({
  default: (await importPickers()).RangePicker,
}));
export const TimePicker = lazy(async () => ({
  default: (await importPickers()).TimePicker,
}));

/** Fetches the pickers when a field appears, so that they open at once and offline. */
export function usePreloadPickers(): void {
  useEffect(() => {
    // A failed download is reported when a picker is opened.
    importPickers().catch(() => undefined);
  }, []);
}
