import type { CodeRequestResult, Credentials } from '@spruceline/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../../api/ApiError';
import { useLanguage } from '../../i18n/useLanguage';
import { useAccountActions } from './useAccountActions';

export type SignInMutation = UseMutationResult<void, ApiError, Credentials>;

export function useSignIn(): SignInMutation {
  const { signIn } = useAccountActions();
  const language = useLanguage();
  return useMutation({
    mutationFn: credentials => signIn({ ...credentials, language }),
  });
}

export function useRequestCode(): UseMutationResult<
  CodeRequestResult,
  ApiError,
  string
> {
  const { requestCode } = useAccountActions();
  const language = useLanguage();
  return useMutation({ mutationFn: email => requestCode({ email, language }) });
}
