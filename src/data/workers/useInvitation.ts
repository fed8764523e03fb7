import type { SignInCode } from '@spruceline/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';
import { useOnlineMutation } from '../core/useOnlineMutation';

export function useResendInvitation(): UseMutationResult<
  unknown,
  ApiError,
  string
> {
  return useOnlineMutation((api, userId: string) =>
    api.post(`/users/${userId}/invitation`),
  );
}

export function useIssueSignInCode(): UseMutationResult<
  SignInCode,
  ApiError,
  string
> {
  return useOnlineMutation((api, userId: string) =>
    api.post<SignInCode>(`/users/${userId}/sign-in-code`),
  );
}
