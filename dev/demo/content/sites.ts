import type { Coordinates } from '@spruceline/contract';
import type { AREAS } from './areas';
import type { CUSTOMERS } from './customers';
import type { WORKERS } from './workers';

export interface DemoSite extends Coordinates {
  customer: keyof typeof CUSTOMERS;
  name: string;
  address: string;
  accessNotes: string;
  areas: (keyof typeof AREAS)[];
  weekdays: number[];
  startTime: string;
  workers: (keyof typeof WORKERS)[];
  /**
   * Gives the site a job today at any hour: a running one with this many tasks
   * done, or with 0 a scheduled one.
   */
  doneCountToday?: number;
}

/** The test customer's site that the pretend crew cleans. */
export const SHOWCASE_SITE_NAME = 'Harbour House, floor 3';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const EVERY_DAY = [...MONDAY_TO_FRIDAY, 6, 7];

// prettier-ignore
export const SITES: DemoSite[] = [
  {
    customer: 'alderFinch', name: SHOWCASE_SITE_NAME, address: '12 Quay Street', lat: 51.45512, lng: -2.59598,
    accessNotes: 'Side door, key safe by the bike rack',
    areas: ['kitchen', 'toilets', 'conferenceRoom', 'openOffice', 'corridor', 'reception'],
    weekdays: MONDAY_TO_FRIDAY, startTime: '18:00', workers: ['ana', 'tomasz'], doneCountToday: 14,
  },
  {
    customer: 'alderFinch', name: 'Mill Lane studio', address: '4 Mill Lane', lat: 51.44217, lng: -2.59472,
    accessNotes: 'Gate code 2580. The light switches are behind the coat rail.',
    areas: ['studio', 'teaPoint', 'washroom'],
    weekdays: [2, 4], startTime: '20:15', workers: ['ana'], doneCountToday: 0,
  },
  {
    customer: 'alderFinch', name: 'Depot office', address: '31 Feeder Road', lat: 51.44931, lng: -2.56914,
    accessNotes: 'Sign in at the gatehouse.',
    areas: ['openOffice', 'washroom'],
    weekdays: [1, 5], startTime: '06:45', workers: ['ana'],
  },
  {
    customer: 'cornExchange', name: 'Corn Exchange', address: '55 Corn Street', lat: 51.45421, lng: -2.59339,
    accessNotes: 'Ring the night bell in the passage. Security opens up.',
    areas: ['reception', 'corridor', 'toilets', 'conferenceRoom', 'kitchen'],
    weekdays: EVERY_DAY, startTime: '07:00', workers: ['tomasz'],
  },
  {
    customer: 'lindenDental', name: 'Linden Dental, Park Row', address: '8 Park Row', lat: 51.45553, lng: -2.60141,
    accessNotes: 'Alarm panel left of the door, code 7419. Yellow bins are not ours.',
    areas: ['reception', 'treatmentRooms', 'toilets', 'kitchen'],
    weekdays: MONDAY_TO_FRIDAY, startTime: '18:30', workers: ['ioana'], doneCountToday: 3,
  },
  {
    customer: 'lindenDental', name: 'Linden Dental, Redland', address: '102 Chandos Road', lat: 51.46753, lng: -2.60364,
    accessNotes: 'Key 14 on the van ring.',
    areas: ['reception', 'treatmentRooms', 'washroom'],
    weekdays: [1, 3, 5], startTime: '20:30', workers: ['ioana'],
  },
  {
    customer: 'muller', name: 'Müller showroom', address: '17 Temple Way', lat: 51.45338, lng: -2.58347,
    accessNotes: 'Deliveries entrance. Jana has the spare fob.',
    areas: ['reception', 'openOffice', 'teaPoint', 'washroom'],
    weekdays: [1], startTime: '07:30', workers: ['grace'],
  },
  {
    customer: 'northgate', name: 'Northgate Labs', address: '3 Dirac Crescent', lat: 51.50082, lng: -2.47856,
    accessNotes: 'Collect visitor badge 6 at the front desk.',
    areas: ['openOffice', 'conferenceRoom', 'kitchen', 'toilets', 'corridor'],
    weekdays: MONDAY_TO_FRIDAY, startTime: '17:30', workers: ['samir'], doneCountToday: 20,
  },
  {
    customer: 'beacon', name: 'Beacon Tower, floor 9', address: '1 Colston Street', lat: 51.45397, lng: -2.59802,
    accessNotes: 'Service lift from the car park.',
    areas: ['reception', 'openOffice', 'conferenceRoom', 'kitchen', 'toilets'],
    weekdays: MONDAY_TO_FRIDAY, startTime: '19:00', workers: ['grace', 'diego'], doneCountToday: 0,
  },
  {
    customer: 'fairfield', name: 'The Old Ropeworks', address: '26 Gas Ferry Road', lat: 51.44761, lng: -2.60822,
    accessNotes: 'Top lock first, then the bottom one.',
    areas: ['studio', 'conferenceRoom', 'teaPoint', 'washroom'],
    weekdays: [2, 5], startTime: '07:15', workers: ['grace'],
  },
  {
    customer: 'hatch', name: 'Hatch, Stokes Croft', address: '80 Stokes Croft', lat: 51.46291, lng: -2.58983,
    accessNotes: 'Open all hours. Fob 22.',
    areas: ['openOffice', 'kitchen', 'toilets', 'corridor'],
    weekdays: EVERY_DAY, startTime: '05:45', workers: ['diego'],
  },
  {
    customer: 'hatch', name: 'Hatch, Wapping Wharf', address: '5 Museum Street', lat: 51.44702, lng: -2.59861,
    accessNotes: 'Fob 22 opens this door too.',
    areas: ['openOffice', 'teaPoint', 'washroom'],
    weekdays: [3, 6], startTime: '08:00', workers: ['diego'],
  },
  {
    customer: 'kestrel', name: 'Kestrel transport office', address: '9 Kings Weston Lane', lat: 51.50613, lng: -2.68841,
    accessNotes: 'High-visibility vest in the yard.',
    areas: ['openOffice', 'kitchen', 'toilets'],
    weekdays: [1, 3, 5], startTime: '13:00', workers: ['samir'],
  },
  {
    customer: 'orchard', name: 'Orchard clinic', address: '44 Orchard Avenue', lat: 51.45319, lng: -2.60012,
    accessNotes: 'Key safe under the ramp, code 1966.',
    areas: ['reception', 'treatmentRooms', 'washroom'],
    weekdays: [2, 4, 6], startTime: '14:00', workers: ['ioana'],
  },
  {
    customer: 'whitlock', name: 'Whitlock chambers', address: '19 Queen Square', lat: 51.45038, lng: -2.59351,
    accessNotes: 'Basement door. Set the alarm on leaving.',
    areas: ['reception', 'openOffice', 'conferenceRoom', 'washroom'],
    weekdays: [2, 5], startTime: '20:00', workers: ['samir'], doneCountToday: 0,
  },
  {
    customer: 'tideway', name: 'Tideway loft', address: '2 Welsh Back', lat: 51.45271, lng: -2.59248,
    accessNotes: '',
    areas: ['studio', 'washroom'],
    weekdays: [], startTime: '18:00', workers: [],
  },
];

export function findDemoSite(name: string): DemoSite | undefined {
  return SITES.find(site => site.name === name);
}
