import { TEST_LOGINS } from '../testLogins';

interface DemoContact {
  name: string;
  role: string;
  email: string;
  phone: string;
}

export interface DemoCustomer {
  name: string;
  number: string;
  /** The first one is the main contact. */
  contacts: [DemoContact, ...DemoContact[]];
  orderReference?: string;
  notes?: string;
  hasWebAccess?: boolean;
  active?: boolean;
}

/** The phone numbers are in a range that Ofcom reserves for fiction. */
function defineContact(
  name: string,
  role: string,
  email: string,
  extension: number,
): DemoContact {
  return { name, role, email, phone: `0117 496 0${extension}` };
}

const { customer: maya, otherCustomer: sofia } = TEST_LOGINS;

// prettier-ignore
export const CUSTOMERS = {
  alderFinch: {
    name: 'Alder & Finch',
    number: '1042',
    orderReference: 'PO 88213',
    notes: 'Contract renews in March. Maya prefers e-mail to calls.',
    hasWebAccess: true,
    contacts: [
      defineContact(maya.name, 'Office manager', maya.email, 142),
      defineContact('Accounts team', 'Billing', 'accounts@alderfinch.example', 143),
    ],
  },
  cornExchange: {
    name: 'Corn Exchange',
    number: '1007',
    notes: 'Listed building: no acidic cleaners on the stone floors.',
    hasWebAccess: true,
    contacts: [
      defineContact('Piet de Wit', 'Facilities manager', 'piet@cornexchange.example', 207),
      defineContact('Ruth Adeyemi', 'Night security', 'security@cornexchange.example', 208),
    ],
  },
  lindenDental: {
    name: 'Linden Dental',
    number: '1031',
    orderReference: 'LD-CLEAN',
    notes: 'Needs the monthly PDF for its hygiene audit.',
    hasWebAccess: true,
    contacts: [defineContact(sofia.name, 'Practice manager', sofia.email, 331)],
  },
  muller: {
    name: 'Müller & Söhne',
    number: '1018',
    orderReference: '4500-1187',
    contacts: [defineContact('Jana Vogt', 'Branch manager', 'j.vogt@mueller-soehne.example', 418)],
  },
  northgate: {
    name: 'Northgate Labs',
    number: '1036',
    orderReference: 'PO 20417',
    notes: 'Offices only. The laboratories have their own contractor.',
    hasWebAccess: true,
    contacts: [
      defineContact('Priya Raman', 'Operations lead', 'priya@northgatelabs.example', 536),
      defineContact('Callum Reid', 'Purchasing', 'callum@northgatelabs.example', 537),
    ],
  },
  beacon: {
    name: 'Beacon Insurance',
    number: '1012',
    orderReference: 'FM-0932',
    hasWebAccess: true,
    contacts: [defineContact('Helen Ashworth', 'Office manager', 'helen@beaconinsurance.example', 612)],
  },
  fairfield: {
    name: 'Fairfield Architects',
    number: '1025',
    notes: 'Never move the models on the long table.',
    contacts: [defineContact('Jonas Lindqvist', 'Partner', 'jonas@fairfield.example', 725)],
  },
  hatch: {
    name: 'Hatch Coworking',
    number: '1047',
    hasWebAccess: true,
    contacts: [defineContact('Leila Farouk', 'Community manager', 'leila@hatch.example', 847)],
  },
  kestrel: {
    name: 'Kestrel Logistics',
    number: '1009',
    orderReference: 'KL 7731',
    contacts: [defineContact('Dev Malhotra', 'Site manager', 'dev@kestrel.example', 909)],
  },
  orchard: {
    name: 'Orchard Physio',
    number: '1051',
    contacts: [defineContact('Bethan Hughes', 'Owner', 'bethan@orchardphysio.example', 951)],
  },
  whitlock: {
    name: 'Whitlock Solicitors',
    number: '1003',
    notes: 'Confidential waste stays in the locked consoles.',
    contacts: [defineContact('Edward Whitlock', 'Senior partner', 'edward@whitlock.example', 103)],
  },
  tideway: {
    name: 'Tideway Media',
    number: '1021',
    notes: 'Gave up the office and went remote.',
    active: false,
    contacts: [defineContact('Freya Nolan', 'Producer', 'freya@tideway.example', 121)],
  },
} satisfies Record<string, DemoCustomer>;
