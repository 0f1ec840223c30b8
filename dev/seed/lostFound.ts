import { requireRow } from '../../functions/src/core/authorization';
import type { ServerContext } from '../../functions/src/core/context';
import type { LostFoundItem } from '../../src/domain/lostFound';
import type { Complex } from '../../src/domain/property';
import { getCalendarDate } from '../../src/domain/time';
import { DEMO_COMPLEX_ID } from '../environment';
import { getHoursAgo, writeDemoDocument, writeDemoImages } from './demoContext';

type DemoItem = Pick<LostFoundItem, 'id' | 'posterId' | 'kind' | 'title' | 'locationText'> &
  Partial<LostFoundItem> & { ageHours: number; illustrations?: string[] };

const ITEMS: DemoItem[] = [
  {
    id: 'keys',
    posterId: 'priya',
    kind: 'found',
    title: 'Keys on a ring',
    description: "Three keys and a charm. Tell me what the charm is and they're yours.",
    locationText: 'Mail room, Tower C',
    ageHours: 28,
    illustrations: ['key'],
  },
  {
    id: 'umbrella',
    posterId: 'marcus',
    kind: 'found',
    title: 'Purple umbrella',
    description: "It's waiting at the office.",
    locationText: 'Lobby A',
    ageHours: 75,
    illustrations: ['closed-umbrella'],
  },
  {
    id: 'cat',
    posterId: 'noor',
    kind: 'lost',
    title: 'Miso, our ginger cat',
    description:
      'He slipped out during a delivery. He is shy, so please message me rather than pick him up.',
    locationText: 'Tower B stairwell, floor 8',
    ageHours: 2,
    illustrations: ['cat', 'cat-face'],
  },
  {
    id: 'glasses',
    posterId: 'maria',
    kind: 'lost',
    title: 'Reading glasses',
    description: 'In a green case.',
    locationText: 'Pool deck',
    ageHours: 50,
    illustrations: ['glasses'],
  },
  {
    id: 'bracelet',
    posterId: 'maximiliana',
    kind: 'lost',
    title: "My grandmother's silver charm bracelet, engraved on the inside of the clasp",
    locationText: 'Somewhere between the Tower D elevators, the garage and the recycling room',
    ageHours: 130,
  },
  {
    id: 'scarf',
    posterId: 'maria',
    kind: 'found',
    title: 'Wool scarf',
    locationText: 'Gym',
    status: 'resolved',
    ageHours: 220,
    illustrations: ['scarf'],
  },
];

export async function seedLostFound(context: ServerContext): Promise<void> {
  const complexPath = `complexes/${DEMO_COMPLEX_ID}`;
  const { timezone } = await requireRow<Complex>(context, DEMO_COMPLEX_ID, complexPath);
  for (const { id, ageHours, illustrations = [], ...fields } of ITEMS) {
    const owner = { uploaderId: fields.posterId, kind: 'lostFoundItems', parentId: id } as const;
    const createdAt = getHoursAgo(ageHours);
    await writeDemoDocument(context, `lostFoundItems/${id}`, {
      description: '',
      status: 'open',
      hidden: false,
      isRemoved: false,
      ...fields,
      date: getCalendarDate(createdAt.getTime(), timezone),
      photoUrls: await writeDemoImages(context, owner, illustrations),
      createdAt,
    });
  }
}
