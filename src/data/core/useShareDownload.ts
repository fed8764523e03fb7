import type { UseMutationResult } from '@tanstack/react-query';
import type { QueryParams } from '../../api/ApiClient';
import type { ApiError } from '../../api/ApiError';
import { useClient } from './clientContexts';
import { useOnlineMutation } from './useOnlineMutation';

export interface Download {
  path: string;
  params?: QueryParams;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

/** Downloads a file, then opens the share sheet or saves it in the browser. */
export function useShareDownload(): UseMutationResult<
  void,
  ApiError,
  Download
> {
  const { device } = useClient();
  return useOnlineMutation(async (api, download: Download) => {
    const { path, params, fileName, mimeType } = download;
    const content = await api.download(path, mimeType, params);
    await device.shareFile({ fileName, mimeType, content });
  });
}
