import { toggleItem } from '../../src/domain/arrays';

describe('toggleItem', () => {
  it('appends an absent item', () => {
    expect(toggleItem(['a'], 'b')).toEqual(['a', 'b']);
  });

  it('removes only the given item', () => {
    expect(toggleItem(['a', 'b'], 'a')).toEqual(['b']);
  });
});
