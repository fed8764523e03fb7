import type { AreaType } from '@spruceline/contract';

export interface DemoArea {
  name: string;
  type: AreaType;
  defaultTasks: string[];
}

export const AREAS = {
  kitchen: {
    name: 'Kitchen',
    type: 'kitchen',
    defaultTasks: [
      'Load and start dishwasher',
      'Wipe worktops',
      'Clean sink and taps',
      'Empty bins and recycling',
      'Mop floor',
    ],
  },
  teaPoint: {
    name: 'Tea point',
    type: 'kitchen',
    defaultTasks: ['Wash cups', 'Wipe worktop and sink'],
  },
  toilets: {
    name: 'Toilets',
    type: 'toilet',
    defaultTasks: [
      'Clean and disinfect toilets',
      'Clean basins',
      'Polish mirrors',
      'Refill soap and paper',
      'Empty sanitary bins',
      'Mop floor',
    ],
  },
  washroom: {
    name: 'Washroom',
    type: 'toilet',
    defaultTasks: [
      'Clean and disinfect toilet',
      'Clean basin and mirror',
      'Refill soap and paper',
      'Mop floor',
    ],
  },
  conferenceRoom: {
    name: 'Conference room',
    type: 'conference_room',
    defaultTasks: [
      'Empty bins',
      'Clean whiteboard',
      'Wipe table and chairs',
      'Vacuum carpet',
    ],
  },
  openOffice: {
    name: 'Open office',
    type: 'office',
    defaultTasks: [
      'Empty desk bins',
      'Wipe clear desks',
      'Dust shelves and sills',
      'Disinfect handles and switches',
      'Vacuum floor',
    ],
  },
  studio: {
    name: 'Studio',
    type: 'office',
    defaultTasks: [
      'Empty bins',
      'Wipe work tables',
      'Dust shelves and sills',
      'Clean glass partition',
      'Water plants',
      'Sweep floor',
    ],
  },
  treatmentRooms: {
    name: 'Treatment rooms',
    type: 'other',
    defaultTasks: [
      'Disinfect worktops',
      'Clean hand basins',
      'Empty general waste',
      'Wipe doors and handles',
      'Mop with disinfectant',
    ],
  },
  corridor: {
    name: 'Corridor',
    type: 'corridor',
    defaultTasks: ['Wipe handrails', 'Vacuum runner'],
  },
  reception: {
    name: 'Reception',
    type: 'other',
    defaultTasks: ['Wipe front desk', 'Clean entrance glass'],
  },
} satisfies Record<string, DemoArea>;
