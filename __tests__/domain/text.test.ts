import { buildExcerpt, getInitials } from '../../src/domain/text';

it('puts an excerpt on one line', () => {
  expect(buildExcerpt(' Water\n\noff ')).toBe('Water off');
});

it('does not truncate an excerpt of exactly the maximum length', () => {
  expect(buildExcerpt('Water', 5)).toBe('Water');
});

it('does not split a surrogate pair at the end of an excerpt', () => {
  expect(buildExcerpt('🙂🙂🙂🙂', 3)).toBe('🙂🙂…');
});

it.each([
  ['María García', 'MG'],
  ['Ana de la Cruz', 'AC'],
  ['李伟', '李'],
  ['🙂 sam', 'S'],
])('abbreviates %s as %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
