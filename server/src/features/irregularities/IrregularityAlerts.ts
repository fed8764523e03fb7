import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { WorkQueue } from '../../db/WorkQueue';
import { CompanyEntity, UserEntity } from '../accounts/entities';
import { IrregularityEntity } from '../jobs/entities';
import type { Mail } from '../mail/Mail';
import { MailQueue } from '../mail/MailQueue';
import { createAlertMail } from './alertMail';
import { readIrregularity } from './irregularityReads';

const FAN_OUT_QUEUE = 'irregularity-alert';
const MAIL_QUEUE = 'irregularity-alert-mail';
const ACTIVE_ADMIN = { role: 'admin', active: true } as const;

interface Alert {
  irregularityId: string;
  userId: string;
}

/** Mails an irregularity to the admins. A cleaner cannot list them, so a background step does. */
@Injectable()
export class IrregularityAlerts implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly mailQueue: MailQueue,
    private readonly workQueue: WorkQueue,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.mailQueue.registerComposer<Alert>(MAIL_QUEUE, alert =>
      this.composeMail(alert),
    );
    await this.workQueue.registerHandler<Pick<Alert, 'irregularityId'>>(
      FAN_OUT_QUEUE,
      ({ irregularityId }) => this.enqueueMails(irregularityId),
    );
  }

  async alertAdmins(
    transaction: Transaction,
    irregularityId: string,
  ): Promise<void> {
    if (this.mailQueue.canSendMail) {
      await this.workQueue.enqueue(transaction, FAN_OUT_QUEUE, {
        irregularityId,
      });
    }
  }

  private enqueueMails(irregularityId: string): Promise<void> {
    return this.database.runAs(SYSTEM_ACTOR, async transaction => {
      const { manager } = transaction;
      const { companyId } = await manager.findOneByOrFail(IrregularityEntity, {
        id: irregularityId,
      });
      const admins = await manager.findBy(UserEntity, {
        companyId,
        ...ACTIVE_ADMIN,
      });
      for (const admin of admins) {
        await this.mailQueue.enqueueMail(transaction, MAIL_QUEUE, {
          irregularityId,
          userId: admin.id,
        });
      }
    });
  }

  private composeMail({ irregularityId, userId }: Alert): Promise<Mail | null> {
    return this.database.readAs(SYSTEM_ACTOR, async transaction => {
      const { manager } = transaction;
      const admin = await manager.findOneBy(UserEntity, {
        id: userId,
        ...ACTIVE_ADMIN,
      });
      if (admin === null) {
        return null;
      }
      return createAlertMail(
        await readIrregularity(transaction, irregularityId, admin),
        admin,
        await manager.findOneByOrFail(CompanyEntity, { id: admin.companyId }),
      );
    });
  }
}
