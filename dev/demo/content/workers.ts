import { TEST_LOGINS } from '../testLogins';

export interface DemoWorker {
  name: string;
  email: string;
  deviceName: string;
}

function defineWorker(name: string, deviceName: string): DemoWorker {
  const firstName = name.replace(/ .*/, '').toLowerCase();
  return { name, email: `${firstName}@brightwell.example`, deviceName };
}

export const WORKERS = {
  ana: defineWorker(TEST_LOGINS.cleaner.name, 'Android 15'),
  tomasz: defineWorker('Tomasz Zieliński', 'Android 13'),
  ioana: defineWorker('Ioana Rusu', 'iOS 18'),
  samir: defineWorker('Samir Haddad', 'Android 14'),
  grace: defineWorker('Grace Mensah', 'iOS 17'),
  diego: defineWorker('Diego Fuentes', 'Android 15'),
};

export const INVITED_WORKER = defineWorker('Yasmin Noor', 'Android 15');

export const FORMER_WORKER = {
  ...defineWorker('Kieran Doyle', 'Android 12'),
  siteName: 'Kestrel transport office',
  daysSinceLeaving: 24,
};
