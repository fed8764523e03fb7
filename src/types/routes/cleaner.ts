export type CleanerTabParams = {
  Today: undefined;
  History: undefined;
  AccountTab: undefined;
};

export type CleanerStackParams = {
  JobRun: { jobId: string };
  IrregularityForm: { jobId: string };
  Signature: { jobId: string };
};
