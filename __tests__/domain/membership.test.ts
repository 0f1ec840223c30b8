import {
  formatUnit,
  getMemberQueryToken,
  getResidenceKey,
  matchesMemberQuery,
} from '../../src/domain/membership';

const MEMBER = {
  displayName: 'Renée Dubois',
  email: 'rd77@example.com',
  towerId: 'a',
  unit: '307',
};

function getUnitKey(unit) {
  return getResidenceKey({ towerId: 'a', unit });
}

describe('getResidenceKey', () => {
  it.each(['12b', '12-B', '#12 B', 'Apt. 12B', 'unit 12b'])('equates "%s" with "12B"', unit => {
    expect(getUnitKey(unit)).toBe(getUnitKey('12B'));
  });

  it.each([
    ['0012', '12'],
    ['1-12', '11-2'],
  ])('distinguishes "%s" from "%s"', (unit, otherUnit) => {
    expect(getUnitKey(unit)).not.toBe(getUnitKey(otherUnit));
  });

  it('distinguishes towers', () => {
    expect(getResidenceKey({ towerId: 'b', unit: '12' })).not.toBe(getUnitKey('12'));
  });
});

it.each([
  ['1204', 'Unit 1204'],
  ['PH-2', 'Unit PH-2'],
  ['Apt 4', 'Apt 4'],
])('formats the unit "%s" as "%s"', (unit, expectedLabel) => {
  expect(formatUnit(unit)).toBe(expectedLabel);
});

describe('member search', () => {
  it.each(['renee', 'DUB ren', '307', 'rd77@example.com'])('finds a member by "%s"', query => {
    expect(matchesMemberQuery(MEMBER, query)).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesMemberQuery(MEMBER, 'renee 308')).toBe(false);
  });

  it('does not find a member by the domain of their e-mail', () => {
    expect(matchesMemberQuery(MEMBER, 'example')).toBe(false);
  });

  it('queries an e-mail by its mailbox, not its domain', () => {
    expect(getMemberQueryToken('li@example.com')).toBe('li');
  });
});
