import {
  type ImportColumns,
  type ImportMapping,
  type ImportProgress,
  type ImportResult,
  LIMITS,
  PROBLEMS,
} from '@spruceline/contract';
import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import type { PickedDocument } from '../../device/Device';
import { useApi } from '../core/useApi';
import { useOnlineMutation } from '../core/useOnlineMutation';
import { DEPENDENT_QUERY_KEYS } from './customerWrites';

const PATH = '/customers/import';
const PROGRESS_INTERVAL_MS = 400;

interface ImportInput {
  file: PickedDocument;
  mapping?: ImportMapping;
}

function toFormData({ file, mapping }: ImportInput): FormData {
  if (file.size > LIMITS.importBytes) {
    // Spares the upload of a file that the server would refuse.
    throw new ApiError({
      code: 'import_too_large',
      ...PROBLEMS.import_too_large,
    });
  }
  const form = new FormData();
  if (mapping) {
    form.append('mapping', JSON.stringify(mapping));
  }
  form.append('file', file.part as Blob);
  return form;
}

export function useImportColumns(): UseMutationResult<
  ImportColumns,
  ApiError,
  PickedDocument
> {
  return useOnlineMutation((api, file: PickedDocument) =>
    api.post<ImportColumns>(`${PATH}/columns`, toFormData({ file })),
  );
}

export function useImportPreview(): UseMutationResult<
  ImportResult,
  ApiError,
  ImportInput
> {
  return useOnlineMutation((api, input: ImportInput) =>
    api.post<ImportResult>(PATH, toFormData(input), {
      params: { dryRun: true },
    }),
  );
}

type CommitInput = ImportInput & { importId: string };

export function useImportCommit(): UseMutationResult<
  ImportResult,
  ApiError,
  CommitInput
> & { savedCount: number } {
  const api = useApi();
  const commit = useOnlineMutation(
    (_api, { importId, ...input }: CommitInput) =>
      api.post<ImportResult>(PATH, toFormData(input), { params: { importId } }),
    DEPENDENT_QUERY_KEYS,
  );
  const importId = commit.variables?.importId;
  const { data: progress } = useQuery({
    queryKey: ['importProgress', importId],
    queryFn: () => api.get<ImportProgress>(`${PATH}/${importId}`),
    enabled: commit.isPending,
    refetchInterval: PROGRESS_INTERVAL_MS,
    meta: { persist: false },
  });
  return { ...commit, savedCount: progress?.savedCount ?? 0 };
}
