import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, type Language, MINUTE_MS } from '@spruceline/contract';
import { clamp } from 'es-toolkit';
import { SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { EventRecorder } from '../feed/EventRecorder';
import type { Mail } from '../mail/Mail';
import { MailQueue } from '../mail/MailQueue';
import { PdfRenderer } from './PdfRenderer';
import { readJobProof } from './proofReads';
import { createReportMail } from './reportMail';

const DISPATCH_QUEUE = 'report-dispatch';
const MAIL_QUEUE = 'report-mail';

// Images follow their records. The mail waits this long for them after the completion.
const SIGNATURE_TIMEOUT_MS = DAY_MS;
const PHOTO_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_RECHECK_DELAY_MS = 10 * MINUTE_MS;

const SELECT_RECIPIENTS = `
  SELECT users.id, users.email, users.language
  FROM jobs
  JOIN companies ON companies.id = jobs.company_id AND subscription_until > now()
  JOIN customers ON customers.id = jobs.customer_id AND customers.active
  JOIN users ON users.customer_id = jobs.customer_id AND users.active AND mail_reports
  WHERE jobs.id = $1`;

const SELECT_IMAGE_STATE = `
  SELECT finish_received_at,
    EXISTS (SELECT FROM signatures WHERE id = signature_id AND image_url IS NULL) AS lacks_signature,
    EXISTS (SELECT FROM irregularities WHERE job_id = $1 AND has_photo AND photo_url IS NULL) AS lacks_photo
  FROM jobs WHERE id = $1`;

interface Recipient {
  id: string;
  email: string;
  language: Language;
}

interface ImageState {
  finishReceivedAt: string;
  lacksSignature: boolean;
  lacksPhoto: boolean;
}

interface MailRequest {
  jobId: string;
  userId: string;
}

/** Returns when to check the images again, or undefined if the mail is due. */
function getRecheckDate(state: ImageState): Date | undefined {
  const elapsedMs = Date.now() - Date.parse(state.finishReceivedAt);
  const isWaiting =
    (state.lacksSignature && elapsedMs < SIGNATURE_TIMEOUT_MS) ||
    (state.lacksPhoto && elapsedMs < PHOTO_TIMEOUT_MS);
  const delayMs = clamp(elapsedMs / 4, 1000, MAX_RECHECK_DELAY_MS);
  return isWaiting ? new Date(Date.now() + delayMs) : undefined;
}

/** Mails each completed job's PDF to the contacts who chose to receive it. */
@Injectable()
export class ReportMailer implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly eventRecorder: EventRecorder,
    private readonly mailQueue: MailQueue,
    private readonly pdfRenderer: PdfRenderer,
    private readonly workQueue: WorkQueue,
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.mailQueue.canSendMail) {
      return;
    }
    await this.mailQueue.registerComposer<MailRequest>(MAIL_QUEUE, request =>
      this.composeMail(request),
    );
    await this.workQueue.registerHandler<{ jobId: string }>(
      DISPATCH_QUEUE,
      ({ jobId }) =>
        this.database.runAs(SYSTEM_ACTOR, transaction =>
          this.dispatchMails(transaction, jobId),
        ),
    );
    // The completing cleaner may not read the recipients, so background work finds them.
    this.eventRecorder.addEventHandler('job_completed', (transaction, jobId) =>
      this.workQueue.enqueue(transaction, DISPATCH_QUEUE, { jobId }),
    );
  }

  private async dispatchMails(
    transaction: Transaction,
    jobId: string,
  ): Promise<void> {
    const recipients = await transaction.query<Recipient>(SELECT_RECIPIENTS, [
      jobId,
    ]);
    if (recipients.length === 0) {
      return;
    }
    const [imageState] = await transaction.query<ImageState>(
      SELECT_IMAGE_STATE,
      [jobId],
    );
    const startAfter = imageState && getRecheckDate(imageState);
    if (startAfter !== undefined) {
      await this.workQueue.enqueue(
        transaction,
        DISPATCH_QUEUE,
        { jobId },
        { startAfter },
      );
      return;
    }
    for (const { id: userId } of recipients) {
      await this.mailQueue.enqueueMail(transaction, MAIL_QUEUE, {
        jobId,
        userId,
      });
    }
  }

  /** Checks the recipient again, because a retry may run long after the dispatch. */
  private async composeMail({
    jobId,
    userId,
  }: MailRequest): Promise<Mail | null> {
    const recipients = await this.database.readAs(SYSTEM_ACTOR, transaction =>
      transaction.query<Recipient>(SELECT_RECIPIENTS, [jobId]),
    );
    const recipient = recipients.find(({ id }) => id === userId);
    if (recipient === undefined) {
      return null;
    }
    const proof = await this.database.readAs(SYSTEM_ACTOR, transaction =>
      readJobProof(transaction, jobId, recipient.language),
    );
    return {
      ...createReportMail(proof),
      to: recipient.email,
      attachments: [await this.pdfRenderer.renderFile(proof)],
    };
  }
}
