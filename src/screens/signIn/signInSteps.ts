export type CodePurpose = 'signIn' | 'reset';

/** `given`: the user has a code already. `unavailable`: the server cannot send mail. */
export type CodeDelivery = 'mailed' | 'given' | 'unavailable';

export type SignInStep =
  | { name: 'server' | 'password' }
  | { name: 'requestCode'; purpose: CodePurpose }
  | { name: 'enterCode'; purpose: CodePurpose; delivery: CodeDelivery };
