/** Filters are part of the URL, so any string may arrive. */
type Filters<Name extends string> = Partial<Record<Name, string>> | undefined;

export type PortalTabParams = {
  Live: Filters<'site' | 'kind'>;
  PortalJobs: Filters<'site' | 'status' | 'from' | 'to' | 'job'>;
  PortalIrregularities: Filters<'site' | 'status'>;
  PortalSites: undefined;
};

export type PortalStackParams = {
  Feed: Filters<'site' | 'kind'>;
};
