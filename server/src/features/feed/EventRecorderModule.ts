import { Module } from '@nestjs/common';
import { EventRecorder } from './EventRecorder';

@Module({ providers: [EventRecorder], exports: [EventRecorder] })
export class EventRecorderModule {}
