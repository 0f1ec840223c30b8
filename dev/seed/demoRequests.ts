import type { MaintenanceRequest } from '../../src/domain/maintenance';
import type { RequestStatus } from '../../src/domain/requestStatus';

/** An entry of the timeline, `afterHours` after the request was sent. Elena acts by default. */
export interface DemoStep {
  afterHours: number;
  toStatus?: RequestStatus;
  actorId?: string;
  text?: string;
  isStillBroken?: boolean;
}

export type DemoRequest = Pick<
  MaintenanceRequest,
  'id' | 'residentId' | 'areaId' | 'title' | 'description'
> &
  Partial<Pick<MaintenanceRequest, 'priority' | 'assigneeId'>> & {
    ageHours: number;
    steps: DemoStep[];
    illustrations?: string[];
    note?: string;
    knownIssue?: { title: string; followerIds: string[] };
  };

function buildRepairSteps(acknowledgeHours: number, resolveHours: number): DemoStep[] {
  return [
    { afterHours: acknowledgeHours, toStatus: 'acknowledged' },
    { afterHours: (acknowledgeHours + resolveHours) / 2, toStatus: 'in_progress' },
    { afterHours: resolveHours, toStatus: 'resolved', text: 'Fixed and tested.' },
  ];
}

const RECENT_REQUESTS: DemoRequest[] = [
  {
    id: 'poolHeater',
    residentId: 'maria',
    areaId: 'pool',
    title: 'Pool heater not working',
    description: 'The water has been cold since Wednesday, and the panel shows error E4.',
    priority: 'high',
    assigneeId: 'marcus',
    illustrations: ['thermometer', 'person-swimming'],
    note: 'The igniter is under warranty until June. Do not accept a labor charge.',
    ageHours: 50,
    steps: [
      { afterHours: 1.2, toStatus: 'acknowledged' },
      {
        afterHours: 48,
        toStatus: 'in_progress',
        actorId: 'marcus',
        text: 'The part arrived. The technician is here until noon.',
      },
    ],
  },
  {
    id: 'lobbyLight',
    residentId: 'maria',
    areaId: 'lobby-a',
    title: 'Light flickering by the mailboxes',
    description: 'The middle ceiling light flickers all evening.',
    priority: 'low',
    ageHours: 3,
    steps: [],
  },
  {
    id: 'gymFountain',
    residentId: 'maria',
    areaId: 'gym',
    title: 'Water fountain leaks',
    description: 'There is always a puddle under the fountain next to the mats.',
    ageHours: 120,
    steps: buildRepairSteps(2, 96),
  },
  {
    id: 'elevator',
    residentId: 'daniel',
    areaId: 'elevator-b',
    title: 'Stuck on 14 again',
    description: 'The doors open and close, but the car does not move.',
    priority: 'high',
    assigneeId: 'elena',
    knownIssue: { title: 'Elevator B is out of service', followerIds: ['priya', 'sam', 'renee'] },
    ageHours: 6,
    steps: [
      { afterHours: 0.2, toStatus: 'acknowledged', text: 'The elevator company is on its way.' },
      { afterHours: 2, toStatus: 'in_progress' },
      { afterHours: 3, actorId: 'daniel', text: 'Thank you! Can we use the service elevator?' },
      { afterHours: 3.2, text: 'Yes, it is unlocked for the day.' },
    ],
  },
  ...['noor', 'li', 'sam'].map((residentId, index) => ({
    id: `garageGate${index}`,
    residentId,
    areaId: 'garage',
    title: ["Garage gate won't open", 'Gate stuck halfway', 'Remote does nothing'][index] ?? '',
    description: 'I had to park on the street this morning.',
    ageHours: 0.3 + index * 0.4,
    steps: [],
  })),
  {
    id: 'dryer',
    residentId: 'priya',
    areaId: 'laundry-c',
    title: 'Dryer 3 does not heat',
    description: 'It spins for the whole hour, and the clothes come out wet.',
    ageHours: 100,
    steps: [
      ...buildRepairSteps(5, 70),
      { afterHours: 90, actorId: 'priya', isStillBroken: true, text: 'Cold again last night.' },
    ],
  },
  {
    id: 'treadmill',
    residentId: 'maximiliana',
    areaId: 'gym',
    title: 'The second treadmill from the window stops without warning at any real speed',
    description: `It has now happened three times, always after about ten minutes. The display shows E${'0'.repeat(60)}7 and then restarts.`,
    priority: 'high',
    assigneeId: 'marcus',
    illustrations: ['running-shoe', 'warning', 'electric-plug'],
    ageHours: 45 * 24,
    steps: [
      ...buildRepairSteps(4, 200),
      { afterHours: 260, toStatus: 'in_progress', text: 'It failed again. We ordered a motor.' },
    ],
  },
  {
    id: 'poolGate',
    residentId: 'maximiliana',
    areaId: 'pool',
    title: 'Gate is locked',
    description: 'My fob does not open the pool gate.',
    ageHours: 200,
    steps: [{ afterHours: 0.5, toStatus: 'cancelled', actorId: 'maximiliana' }],
  },
];

const PAST_PROBLEMS = [
  ['gym', 'Cable machine is fraying', 'The left cable is worn near the pulley.'],
  ['elevator-b', 'Floor button sticks', 'The button for 8 needs several presses.'],
  ['laundry-c', 'Washer will not drain', 'Washer 2 ends with the drum full of water.'],
  ['garage', 'Light out on level 2', 'The corner by the stairs is completely dark.'],
  ['elevator-b', 'Doors close too fast', 'There is no time to get a stroller in.'],
  ['pool', 'Loose tile on the steps', 'The second step has a sharp, loose tile.'],
  ['lobby-a', 'Front door does not latch', 'It stays open unless you pull it shut.'],
] as const;

const PAST_REPORTER_IDS = ['daniel', 'priya', 'li', 'maria', 'sam', 'renee'];
const PAST_REQUEST_COUNT = 42;

/** About three months of closed requests. The older ones took longer, so the charts show a trend. */
function buildPastRequest(index: number): DemoRequest {
  const [areaId, title, description] =
    PAST_PROBLEMS[(index * index + Math.floor(index / 3)) % PAST_PROBLEMS.length] ??
    PAST_PROBLEMS[0];
  const resolveHours = 14 + index * 1.5 + (index % 5) * 9;
  return {
    id: `pastRequest${index}`,
    residentId: PAST_REPORTER_IDS[index % PAST_REPORTER_IDS.length] ?? 'daniel',
    areaId,
    title,
    description,
    ageHours: 96 + index * 55,
    steps: [
      ...buildRepairSteps(0.5 + index / 10 + (index % 4), resolveHours),
      { afterHours: resolveHours + 48, toStatus: 'closed' },
    ],
  };
}

export const DEMO_REQUESTS: DemoRequest[] = [
  ...RECENT_REQUESTS,
  ...Array.from({ length: PAST_REQUEST_COUNT }, (_, index) => buildPastRequest(index)),
];
