import type { Adapters } from '../../server/src/adapters/Adapters';
import { createSmtpMailer } from '../../server/src/adapters/smtp';
import type { Settings } from '../../server/src/settings';
import { gridGeocoder } from '../standIns/gridGeocoder';
import { sandboxReceiptVerifier } from '../standIns/sandboxReceiptVerifier';

export function createStandInAdapters(settings: Settings): Adapters {
  return {
    mailer: createSmtpMailer(settings),
    geocoder: gridGeocoder,
    receiptVerifier: sandboxReceiptVerifier,
    // This module is bundled into the same directory as the workers.
    workerDirectory: import.meta.dirname,
  };
}
