import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CODE_LIFETIME_MINUTES, type CodeRequest } from '@spruceline/contract';
import { SYSTEM_ACTOR } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { Settings } from '../../../settings';
import type { Mail } from '../../mail/Mail';
import { MailQueue } from '../../mail/MailQueue';
import { readCompany } from '../companies/readCompany';
import { UserEntity } from '../entities';
import { listAccounts } from '../listAccounts';
import { issueSignInCode } from '../signInCodes';
import { getAccountMailTranslator } from './accountMailTexts';

const CODE_QUEUE = 'mail-sign-in-code';
const INVITATION_QUEUE = 'mail-invitation';

@Injectable()
export class AccountMails implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly mailQueue: MailQueue,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.mailQueue.registerComposer<CodeRequest>(CODE_QUEUE, request =>
      this.database.runAs(SYSTEM_ACTOR, transaction =>
        this.composeCode(transaction, request),
      ),
    );
    await this.mailQueue.registerComposer<{ userId: string }>(
      INVITATION_QUEUE,
      ({ userId }) =>
        this.database.readAs(SYSTEM_ACTOR, transaction =>
          this.composeInvitation(transaction, userId),
        ),
    );
  }

  enqueueCode(transaction: Transaction, request: CodeRequest): Promise<void> {
    return this.mailQueue.enqueueMail(transaction, CODE_QUEUE, request);
  }

  enqueueInvitation(transaction: Transaction, userId: string): Promise<void> {
    return this.mailQueue.enqueueMail(transaction, INVITATION_QUEUE, {
      userId,
    });
  }

  /** The code is generated here, so that it is never part of a queue payload. */
  private async composeCode(
    transaction: Transaction,
    request: CodeRequest,
  ): Promise<Mail | null> {
    const [account] = await listAccounts(transaction, request.email);
    if (account === undefined) {
      return null;
    }
    const { email, companyName } = account;
    const { code } = await issueSignInCode(transaction, { email });
    const language = request.language ?? account.language;
    const t = getAccountMailTranslator(language);
    return {
      to: email,
      language,
      companyName,
      subject: t('codeSubject', { code, company: companyName }),
      heading: t('codeHeading'),
      paragraphs: [t('codeBody', { minutes: CODE_LIFETIME_MINUTES })],
      code,
      footnote: t('codeFootnote'),
    };
  }

  private async composeInvitation(
    transaction: Transaction,
    userId: string,
  ): Promise<Mail | null> {
    const user = await transaction.manager.findOneBy(UserEntity, {
      id: userId,
      active: true,
    });
    if (user === null) {
      return null;
    }
    const company = await readCompany(transaction, user.companyId);
    const t = getAccountMailTranslator(user.language);
    return {
      to: user.email,
      language: user.language,
      companyName: company.name,
      subject: t('invitationSubject', { company: company.name }),
      heading: t('invitationHeading', { name: user.name }),
      paragraphs: [
        t(`${user.role}Invitation`, { company: company.name }),
        t('invitationSteps'),
      ],
      details: [
        { label: t('emailLabel'), value: user.email },
        { label: t('addressLabel'), value: this.settings.publicUrl },
      ],
      action: { label: t('invitationAction'), path: '' },
      footnote: t('invitationFootnote'),
    };
  }
}
