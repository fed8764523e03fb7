import type {
  Irregularity,
  Job,
  JobStatus,
  JobSummary,
  Language,
  TaskEntry,
} from '@spruceline/contract';

// A proof is plain data in the customer's form, so that a worker thread can render it.

/** `no_report` is a scheduled job that has left Today. */
export type VisitStatus = JobStatus | 'no_report';

export interface ProofContext {
  companyName: string;
  timeZone: string;
  language: Language;
  createdAt: string;
}

export interface JobProof extends ProofContext {
  kind: 'job';
  job: Job & { visitStatus: VisitStatus };
  /** By the id of the signature or irregularity. */
  images: Record<string, Uint8Array>;
}

export interface Visit extends JobSummary {
  visitStatus: VisitStatus;
  signerName: string | null;
  /** The tasks of a completed job that were not done at sign-off. */
  undoneTasks: Pick<
    TaskEntry,
    'areaName' | 'label' | 'notDoneReason' | 'afterSignOff'
  >[];
  irregularities: Pick<
    Irregularity,
    'category' | 'severity' | 'description' | 'resolved'
  >[];
}

export interface SiteProof extends ProofContext {
  kind: 'site';
  customerName: string;
  siteName: string;
  siteAddress: string;
  from: string;
  to: string;
  visits: Visit[];
}

export type Proof = JobProof | SiteProof;

/** The document's title and file name. Dates come first, so that files sort by day. */
export function getProofName(proof: Proof): string {
  return proof.kind === 'job'
    ? `${proof.job.date} ${proof.job.siteName}`
    : `${proof.from} - ${proof.to} ${proof.siteName}`;
}
