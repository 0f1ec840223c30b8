import { getNextSort } from '../../src/domain/property';

it('sorts a new row last when deletions have left gaps', () => {
  expect(getNextSort([{ sort: 0 }, { sort: 4 }])).toBe(5);
});
