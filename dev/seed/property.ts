import type { ServerContext } from '../../functions/src/core/context';
import { DEMO_COMPLEX_ID } from '../environment';
import { writeDemoDocument } from './demoContext';

const TOWER_LETTERS = ['A', 'B', 'C', 'D'];

const AREAS = [
  { id: 'pool', name: 'Pool', towerId: null },
  { id: 'gym', name: 'Gym', towerId: null },
  { id: 'garage', name: 'Garage', towerId: null },
  { id: 'lobby-a', name: 'Lobby A', towerId: 'tower-a' },
  { id: 'elevator-b', name: 'Elevator B', towerId: 'tower-b' },
  { id: 'laundry-c', name: 'Laundry C', towerId: 'tower-c' },
];

export async function seedProperty(context: ServerContext): Promise<void> {
  await Promise.all([
    writeDemoDocument(context, `complexes/${DEMO_COMPLEX_ID}`, {
      name: 'Harbor View (demo)',
      timezone: 'America/New_York',
      currency: 'USD',
      countryCode: 'US',
      officePhone: '+12025550100',
      emergencyPhone: '+12025550199',
      officeHours: 'Monday to Friday, 9 AM to 6 PM\nSaturday, 10 AM to 2 PM',
    }),
    ...TOWER_LETTERS.map((letter, sort) =>
      writeDemoDocument(context, `towers/tower-${letter.toLowerCase()}`, {
        name: `Tower ${letter}`,
        sort,
      }),
    ),
    ...AREAS.map(({ id, ...area }, sort) =>
      writeDemoDocument(context, `areas/${id}`, { ...area, active: true, sort }),
    ),
  ]);
}
