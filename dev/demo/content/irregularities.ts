import type { IrregularityCategory, Severity } from '@spruceline/contract';
import type { PhotoScene } from '../images/drawPhoto';

export interface DemoIrregularity {
  category: IrregularityCategory;
  severity: Severity;
  description: string;
  resolutionNote: string;
  photo?: PhotoScene;
}

export const LEAKING_TAP: DemoIrregularity = {
  category: 'damage',
  severity: 'high',
  description: 'Tap on the left basin is leaking',
  resolutionNote: 'The plumber replaced the cartridge',
  photo: 'leakingTap',
};

export const IRREGULARITIES = {
  crackedGlass: {
    category: 'damage',
    severity: 'medium',
    description: 'Crack in the glass beside the entrance door',
    resolutionNote: 'Reported to the landlord, who has ordered a new pane',
    photo: 'crackedGlass',
  },
  noTowels: {
    category: 'missing_supplies',
    severity: 'low',
    description: 'No hand towels left in the store cupboard',
    resolutionNote: 'Hand towels restocked',
    photo: 'emptyShelf',
  },
  noBinLiners: {
    category: 'missing_supplies',
    severity: 'low',
    description: 'Down to the last roll of bin liners',
    resolutionNote: 'Two boxes delivered',
  },
  lockedStore: {
    category: 'access_denied',
    severity: 'medium',
    description: 'Store room is locked and our key no longer fits',
    resolutionNote: 'New key collected from reception',
  },
  carpetStain: {
    category: 'extra_dirt',
    severity: 'medium',
    description: 'Large coffee stain on the carpet by the window',
    resolutionNote: 'Removed with the carpet extractor, at no charge',
    photo: 'carpetStain',
  },
  plasterDust: {
    category: 'extra_dirt',
    severity: 'low',
    description: 'Plaster dust everywhere after the electrician’s visit',
    resolutionNote: 'Extra half hour agreed by phone',
  },
  openWindow: {
    category: 'other',
    severity: 'high',
    description: 'Back window was wide open on arrival. Closed and locked it',
    resolutionNote: 'Customer informed. Nothing is missing',
  },
  blockedSink: {
    category: 'damage',
    severity: 'medium',
    description: 'Sink drains very slowly, so it could not be rinsed',
    resolutionNote: 'Trap cleared',
  },
  brokenLight: {
    category: 'damage',
    severity: 'low',
    description: 'Ceiling light by the entrance flickers',
    resolutionNote: 'Passed on to the caretaker',
  },
  noSoap: {
    category: 'missing_supplies',
    severity: 'medium',
    description: 'Soap refills have run out',
    resolutionNote: 'Refills dropped off, and the standing order doubled',
  },
  alarmCode: {
    category: 'access_denied',
    severity: 'low',
    description: 'Waited ten minutes because the door code had changed',
    resolutionNote: 'Access notes updated',
  },
  partyLeftovers: {
    category: 'extra_dirt',
    severity: 'low',
    description: 'Bottles and pizza boxes left from a leaving party',
    resolutionNote: 'Cleared within the usual visit',
  },
  foundKeys: {
    category: 'other',
    severity: 'low',
    description: 'Found a set of car keys and left them on the front desk',
    resolutionNote: 'Returned to their owner',
  },
} satisfies Record<string, DemoIrregularity>;
