import { Module } from '@nestjs/common';
import { MailQueue } from './MailQueue';

@Module({ providers: [MailQueue], exports: [MailQueue] })
export class MailModule {}
