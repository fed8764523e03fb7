import type { Coordinates } from '@spruceline/contract';

export interface MailMessage {
  to: string;
  senderName: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface Geocoder {
  /** Resolves to null when no address is near. Rejects when the lookup fails. */
  findAddress(position: Coordinates): Promise<string | null>;
}

export interface VerifiedReceipt {
  /** The store's unique id of the purchase. */
  transactionId: string;
  paidUntil: string;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store rejects the receipt. */
  verifyReceipt(receipt: string): Promise<VerifiedReceipt | null>;
}

/** The external services that an entry point passes to `createServer`. */
export abstract class Adapters {
  abstract mailer?: Mailer;
  abstract geocoder?: Geocoder;
  abstract receiptVerifier?: ReceiptVerifier;
  /** The build output that holds the worker thread scripts, as NAME.mjs. */
  abstract workerDirectory: string;
  /** The build output of the browser app. Without it only the API is served. */
  abstract webDirectory?: string;
}
