/** The phone frame reaches the API under this path, which airplane mode cuts. */
export const PHONE_API_PATH = '/phone-api';

/** An iframe's `name`, which is also its storage namespace. */
export type FrameName = 'phone' | 'desk';

export interface Switches {
  gps: 'on' | 'weak' | 'denied';
  isAirplaneMode: boolean;
  isCrewWorking: boolean;
}

export const INITIAL_SWITCHES: Switches = {
  gps: 'on',
  isAirplaneMode: false,
  isCrewWorking: false,
};

export interface MailPreview {
  to: string;
  senderName: string;
  subject: string;
  html: string;
  receivedAt: string;
  attachments: { fileName: string; dataUrl: string }[];
}

// The launcher and the browser exchange these over Vite's own socket.
declare module 'vite/types/customEvent.d.ts' {
  interface CustomEventMap {
    'controls:subscribe': undefined;
    'controls:change': Partial<Switches>;
    'controls:switches': Switches;
    'controls:mails': MailPreview[];
  }
}
