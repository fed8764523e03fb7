import {
  isReportMissing,
  type JobSummary,
  type Language,
  type SiteProofQuery,
} from '@spruceline/contract';
import { zipWith } from 'es-toolkit';
import type { Transaction } from '../../db/Transaction';
import { requireFound } from '../../http/ProblemError';
import { CompanyEntity } from '../accounts/entities';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import { CustomerEntity, SiteEntity } from '../customers/entities';
import { ImageEntity, type JobEntity } from '../jobs/entities';
import {
  loadJobReports,
  loadJobSummaries,
  readJobRows,
} from '../jobs/jobReads';
import type {
  JobProof,
  ProofContext,
  SiteProof,
  Visit,
  VisitStatus,
} from './Proof';

/** A proof is made to be passed on, so it has the customer's form whoever requests it. */
const CUSTOMER_VIEWER = { role: 'customer' } as const;

const SELECT_VISITS = `
  SELECT *,
    (SELECT signer_name FROM signatures WHERE id = signature_id) AS signer_name,
    (SELECT coalesce(json_agg(json_build_object(
       'areaName', area_name, 'label', label, 'notDoneReason', not_done_reason, 'afterSignOff', after_sign_off
     ) ORDER BY sort_order), '[]') FROM task_entries
     WHERE job_id = jobs.id AND done = after_sign_off AND status = 'completed' AND done_count < task_count) AS undone_tasks,
    (SELECT coalesce(json_agg(json_build_object(
       'category', category, 'severity', severity, 'description', description, 'resolved', resolved
     ) ORDER BY at, id), '[]') FROM irregularities WHERE job_id = jobs.id) AS irregularities
  FROM jobs WHERE site_id = $1 AND date BETWEEN $2 AND $3
  ORDER BY date, start_time, started_at, id`;

type VisitRow = JobEntity &
  Pick<Visit, 'signerName' | 'undoneTasks' | 'irregularities'>;

async function readContext(
  transaction: Transaction,
  companyId: string,
  language: Language,
): Promise<ProofContext> {
  const { name, timeZone } = await transaction.manager.findOneByOrFail(
    CompanyEntity,
    { id: companyId },
  );
  return {
    companyName: name,
    timeZone,
    language,
    createdAt: new Date().toISOString(),
  };
}

function getVisitStatus(
  job: JobSummary,
  { timeZone }: ProofContext,
): VisitStatus {
  return isReportMissing(job, Date.now(), getZoneOffsets(timeZone))
    ? 'no_report'
    : job.status;
}

export async function readJobProof(
  transaction: Transaction,
  jobId: string,
  language: Language,
): Promise<JobProof> {
  const rows = await readJobRows(transaction, [jobId]);
  const reports = await loadJobReports(transaction, rows, CUSTOMER_VIEWER);
  const job = requireFound(reports[0]);
  const context = await readContext(transaction, job.companyId, language);
  const images = await transaction.manager.findBy(ImageEntity, { jobId });
  return {
    kind: 'job',
    ...context,
    job: { ...job, visitStatus: getVisitStatus(job, context) },
    images: Object.fromEntries(images.map(image => [image.id, image.content])),
  };
}

export async function readSiteProof(
  transaction: Transaction,
  siteId: string,
  { from, to, language }: Required<SiteProofQuery>,
): Promise<SiteProof> {
  const { manager } = transaction;
  const site = requireFound(
    await manager.findOneBy(SiteEntity, { id: siteId }),
  );
  const customer = await manager.findOneByOrFail(CustomerEntity, {
    id: site.customerId,
  });
  const context = await readContext(transaction, site.companyId, language);
  const rows = await transaction.query<VisitRow>(SELECT_VISITS, [
    siteId,
    from,
    to,
  ]);
  const jobs = await loadJobSummaries(transaction, rows, CUSTOMER_VIEWER);
  return {
    kind: 'site',
    ...context,
    customerName: customer.name,
    siteName: site.name,
    siteAddress: site.address,
    from,
    to,
    visits: zipWith(
      jobs,
      rows,
      (job, { signerName, undoneTasks, irregularities }) => ({
        ...job,
        visitStatus: getVisitStatus(job, context),
        signerName,
        undoneTasks,
        irregularities,
      }),
    ),
  };
}
