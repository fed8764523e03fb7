import { useSession } from '../../data/account/useSession';

/** True when the user could not sign in again unaided: no password, and no code by mail. */
export function useNeedsPassword(): boolean {
  const { user, server } = useSession();
  return !user.hasPassword && !server.canSendMail;
}
