type SiteFilter = { site?: string };

/** Filters are part of the URL, so any string may arrive. */
export type PortalTabParams = {
  Live: (SiteFilter & { kind?: string; view?: string }) | undefined;
  PortalJobs:
    (SiteFilter & { status?: string; from?: string; to?: string }) | undefined;
  PortalIrregularities: (SiteFilter & { status?: string }) | undefined;
  PortalSites: undefined;
};
