import { Module } from '@nestjs/common';
import { CustomerStoreModule } from '../customers/store/CustomerStoreModule';
import { JobsModule } from '../jobs/JobsModule';
import { MailModule } from '../mail/MailModule';
import { SubscriptionModule } from '../subscription/SubscriptionModule';
import { AuthController } from './auth/AuthController';
import { CredentialVerifier } from './auth/CredentialVerifier';
import { LoginService } from './auth/LoginService';
import { SessionService } from './auth/SessionService';
import { CompaniesController } from './companies/CompaniesController';
import { CompaniesService } from './companies/CompaniesService';
import { EmailRateLimiter } from './EmailRateLimiter';
import { ExpiredRowCleanup } from './ExpiredRowCleanup';
import { LoginEventsController } from './loginEvents/LoginEventsController';
import { LoginEventsService } from './loginEvents/LoginEventsService';
import { AccountMails } from './mails/AccountMails';
import { InvitationsService } from './users/InvitationsService';
import { UserActivityService } from './users/UserActivityService';
import { UsersController } from './users/UsersController';
import { UsersService } from './users/UsersService';

@Module({
  imports: [CustomerStoreModule, JobsModule, MailModule, SubscriptionModule],
  controllers: [
    AuthController,
    CompaniesController,
    LoginEventsController,
    UsersController,
  ],
  providers: [
    AccountMails,
    CompaniesService,
    CredentialVerifier,
    EmailRateLimiter,
    ExpiredRowCleanup,
    InvitationsService,
    LoginEventsService,
    LoginService,
    SessionService,
    UserActivityService,
    UsersService,
  ],
})
export class AccountsModule {}
