import { Injectable } from '@nestjs/common';
import { Adapters } from '../../adapters/Adapters';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { Settings } from '../../settings';
import type { Mail } from './Mail';
import { renderMail } from './renderMail';

/**
 * Sends mail in the background, with retries. A mail is composed when it is sent,
 * so the queue stores neither its content nor its attachments.
 */
@Injectable()
export class MailQueue {
  constructor(
    private readonly adapters: Adapters,
    private readonly settings: Settings,
    private readonly workQueue: WorkQueue,
  ) {}

  get canSendMail(): boolean {
    return this.adapters.mailer !== undefined;
  }

  /** Call from `onModuleInit`. `composeMail` resolves to null to send nothing. */
  async registerComposer<Payload extends object>(
    queueName: string,
    composeMail: (payload: Payload) => Promise<Mail | null>,
  ): Promise<void> {
    const { mailer } = this.adapters;
    if (mailer === undefined) {
      return;
    }
    await this.workQueue.registerHandler<Payload>(queueName, async payload => {
      const mail = await composeMail(payload);
      if (mail !== null) {
        await mailer.sendMail(renderMail(mail, this.settings.publicUrl));
      }
    });
  }

  /** Queues one mail to one recipient. Has no effect without a mailer. */
  async enqueueMail(
    transaction: Transaction,
    queueName: string,
    payload: object,
  ): Promise<void> {
    if (this.canSendMail) {
      await this.workQueue.enqueue(transaction, queueName, payload);
    }
  }
}
