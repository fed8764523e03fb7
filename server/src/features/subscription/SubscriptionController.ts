import { Body, Controller, Post } from '@nestjs/common';
import {
  type Company,
  companySchema,
  type VerifyReceiptRequest,
  verifyReceiptSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { SubscriptionService } from './SubscriptionService';

@Controller('subscription')
export class SubscriptionController {
  constructor(private readonly subscription: SubscriptionService) {}

  @Post('verify')
  @Roles('admin')
  @Responds(200, companySchema)
  redeemReceipt(
    @CurrentActor() actor: UserActor,
    @Body({ schema: verifyReceiptSchema }) request: VerifyReceiptRequest,
  ): Promise<Company> {
    return this.subscription.redeemReceipt(actor, request.receipt);
  }
}
