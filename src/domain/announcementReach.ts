import { array, object, type InferType } from 'yup';
import { getResidenceKey, type Membership } from './membership';
import { field } from './schema';

const towerReachSchema = object({
  towerId: field.text,
  audienceCount: field.integer,
  readCount: field.integer,
});
export type TowerReach = InferType<typeof towerReachSchema>;

/** Counts the current members of each tower in the audience, other than the author. */
export const reachSchema = object({ towers: array(towerReachSchema).defined() });
export type Reach = InferType<typeof reachSchema>;

/** The unread units are found by reading this many of a tower's members at a time. */
export const MEMBER_PAGE_SIZE = 120;

/** A unit in which at least one member has not read the announcement. */
export const unreadUnitSchema = object({
  id: field.text,
  unit: field.text,
  memberCount: field.integer,
  unreadMembers: array(object({ displayName: field.text, phone: field.optionalText })).defined(),
});
export type UnreadUnit = InferType<typeof unreadUnitSchema>;

type UnitMember = Pick<Membership, 'userId' | 'towerId' | 'unit' | 'displayName' | 'phone'>;

export function sumReach({ towers }: Reach): Omit<TowerReach, 'towerId'> {
  return {
    audienceCount: towers.reduce((sum, tower) => sum + tower.audienceCount, 0),
    readCount: towers.reduce((sum, tower) => sum + tower.readCount, 0),
  };
}

export function hasReader({ memberCount, unreadMembers }: UnreadUnit): boolean {
  return unreadMembers.length < memberCount;
}

/** Returns the units in numeric order. `members` must hold every member of each of its units. */
export function findUnreadUnits(members: UnitMember[], readerIds: Set<string>): UnreadUnit[] {
  const unitsById = new Map<string, UnreadUnit>();
  for (const { userId, towerId, unit, displayName, phone } of members) {
    const id = getResidenceKey({ towerId, unit });
    const row = unitsById.get(id) ?? { id, unit, memberCount: 0, unreadMembers: [] };
    row.memberCount += 1;
    if (!readerIds.has(userId)) {
      row.unreadMembers.push({ displayName, phone });
    }
    unitsById.set(id, row);
  }
  const collator = new Intl.Collator('en-US', { numeric: true });
  return [...unitsById.values()]
    .filter(row => row.unreadMembers.length > 0)
    .sort((first, second) => collator.compare(first.id, second.id));
}
