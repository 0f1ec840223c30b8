import { defineLostFoundInput } from '../../src/domain/lostFound';

const schema = defineLostFoundInput('2027-03-01');
const INPUT = { kind: 'lost', title: 'Keys', locationText: 'Lobby', date: '2027-03-01' };

it("accepts the complex's today", () => {
  expect(schema.isValidSync(INPUT)).toBe(true);
});

it('refuses tomorrow', () => {
  expect(() => schema.validateSync({ ...INPUT, date: '2027-03-02' })).toThrow(
    'Choose today or an earlier day.',
  );
});

it.each(['title', 'locationText'])('refuses a %s of only whitespace', fieldName => {
  expect(schema.isValidSync({ ...INPUT, [fieldName]: ' \n ' })).toBe(false);
});

it.each([
  [3, true],
  [4, false],
])('an item with photoCount=%d has isValid=%s', (photoCount, expected) => {
  const photoUris = Array(photoCount).fill('file://photo');

  expect(schema.isValidSync({ ...INPUT, photoUris })).toBe(expected);
});
