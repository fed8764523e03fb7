export type AccountStackParams = {
  Account: undefined;
  NameEdit: undefined;
  PasswordEdit: undefined;
  CompanyEdit: undefined;
  Subscription: undefined;
  /** `workerId` selects the detail beside the list. */
  Workers: { workerId?: string } | undefined;
  Worker: { workerId: string };
  /** Without `workerId`, invites a new worker. */
  WorkerEdit: { workerId?: string } | undefined;
  LoginLog: { userId?: string } | undefined;
};
