export type AccountStackParams = {
  Account: undefined;
  Workers: undefined;
  LoginLog: { userId?: string } | undefined;
};
