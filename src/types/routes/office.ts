/** Filters are part of the URL, so any string may arrive. */
export type MinutesParams = {
  from?: string;
  to?: string;
  customerId?: string;
  workerId?: string;
  invoiced?: string;
};

export type OfficeTabParams = {
  Home: undefined;
  Reports: MinutesParams | undefined;
  More: undefined;
};

export type OfficeStackParams = {
  Attention: undefined;
  /** `irregularityId` selects the detail beside the list. */
  Irregularities:
    { status?: string; severity?: string; irregularityId?: string } | undefined;
  Irregularity: { irregularityId: string };
  MinutesJobs: MinutesParams | undefined;
};
