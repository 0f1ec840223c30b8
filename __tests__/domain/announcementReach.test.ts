import fc from 'fast-check';
import { findUnreadUnits, hasReader } from '../../src/domain/announcementReach';

function buildMembers(units) {
  return units.map((unit, index) => ({
    userId: `${index}`,
    displayName: `${index}`,
    towerId: 'a',
    unit,
    phone: null,
  }));
}

function findUnitNames(units, readerIds = []) {
  return findUnreadUnits(buildMembers(units), new Set(readerIds)).map(row => row.unit);
}

describe('findUnreadUnits', () => {
  it('omits a unit whose members have all read', () => {
    expect(findUnitNames(['101', '101', '102'], ['0', '1'])).toEqual(['102']);
  });

  it('sorts unit numbers numerically', () => {
    expect(findUnitNames(['1204', '902', '88'])).toEqual(['88', '902', '1204']);
  });

  it('keeps a unit in which only some members have read', () => {
    expect(findUnitNames(['101', '101'], ['0'])).toEqual(['101']);
  });

  it('merges the spellings of one unit', () => {
    expect(findUnitNames(['12b', '12-B', 'Apt 12B'])).toEqual(['12b']);
  });

  it('lists each member who has not read exactly once', () => {
    const memberRows = fc.array(
      fc.record({ unit: fc.constantFrom('1', '2', '3'), hasRead: fc.boolean() }),
    );
    const property = fc.property(memberRows, rows => {
      const members = buildMembers(rows.map(row => row.unit));
      const readers = members.filter((_member, index) => rows[index].hasRead);
      const expectedNames = members
        .filter(member => !readers.includes(member))
        .map(member => member.displayName);

      const units = findUnreadUnits(members, new Set(readers.map(member => member.userId)));

      const names = units.flatMap(unit => unit.unreadMembers.map(member => member.displayName));
      expect(names.sort()).toEqual(expectedNames.sort());
    });
    fc.assert(property, { seed: 6 });
  });
});

describe('hasReader', () => {
  const members = buildMembers(['101', '101']);

  it('is true when one member of the unit has read', () => {
    const [unit] = findUnreadUnits(members, new Set(['0']));

    expect(hasReader(unit)).toBe(true);
  });

  it('is false when no member of the unit has read', () => {
    const [unit] = findUnreadUnits(members, new Set());

    expect(hasReader(unit)).toBe(false);
  });
});
