import { Module } from '@nestjs/common';
import { EventRecorderModule } from '../feed/EventRecorderModule';
import { MailModule } from '../mail/MailModule';
import { PdfRenderer } from './PdfRenderer';
import { ProofsController } from './ProofsController';
import { ProofsService } from './ProofsService';
import { ReportMailer } from './ReportMailer';

@Module({
  imports: [EventRecorderModule, MailModule],
  controllers: [ProofsController],
  providers: [PdfRenderer, ProofsService, ReportMailer],
})
export class ProofsModule {}
