import { toSafeFileName } from '@spruceline/contract';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { DateRange } from '../../types/DateRange';
import { useShareDownload } from '../core/useShareDownload';
import type { SiteOption } from './useLiveOverview';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;
type ProofFormat = keyof typeof MIME_TYPES;

interface ProofDownload extends Pick<
  ReturnType<typeof useShareDownload>,
  'error'
> {
  downloadProof(site: SiteOption, range: DateRange, format: ProofFormat): void;
  isDownloading(format: ProofFormat): boolean;
}

export function useProofDownload(): ProofDownload {
  const language = useLanguage();
  const { csvSeparator } = useFormat();
  const { mutate, isPending, variables, error } = useShareDownload();
  return {
    error,
    isDownloading: format =>
      isPending && variables.mimeType === MIME_TYPES[format],
    downloadProof: (site, range, format) =>
      mutate({
        path: `/sites/${site.id}/proof.${format}`,
        params: {
          ...range,
          language,
          separator: format === 'csv' ? csvSeparator : undefined,
        },
        fileName: toSafeFileName(
          `${range.from} ${range.to} ${site.name}`,
          format,
        ),
        mimeType: MIME_TYPES[format],
      }),
  };
}
