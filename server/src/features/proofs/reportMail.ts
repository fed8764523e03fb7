import { compact } from 'es-toolkit';
import type { Mail } from '../mail/Mail';
import type { JobProof } from './Proof';
import { createProofFormatter } from './ProofFormatter';

export function createReportMail(
  proof: JobProof,
): Omit<Mail, 'to' | 'attachments'> {
  const { job, companyName, language } = proof;
  const { t, ...format } = createProofFormatter(proof);
  const values = {
    companyName,
    siteName: job.siteName,
    date: format.formatDate(job.date),
  };
  const times = compact([job.startedAt, job.finishedAt]).map(instant =>
    format.formatTimeOn(instant, job.date),
  );
  const irregularities = job.irregularities.map(({ category }) =>
    format.translateTerm(category),
  );
  return {
    language,
    companyName,
    subject: t('mailSubject', values),
    heading: t('mailHeading', values),
    paragraphs: [t('mailText', values)],
    details: [
      { label: t('time'), value: times.join(' – ') },
      {
        label: t('tasksDone'),
        value: t('fraction', { done: job.doneCount, total: job.taskCount }),
      },
      {
        label: t('irregularities'),
        value: irregularities.join(', ') || t('nothingReported'),
      },
      job.signature
        ? { label: t('signedBy'), value: job.signature.signerName }
        : { label: t('skipReason'), value: job.signatureSkipReason ?? '' },
    ],
    action: { label: t('mailAction'), path: `jobs/${job.id}` },
    footnote: t('mailFootnote'),
  };
}
