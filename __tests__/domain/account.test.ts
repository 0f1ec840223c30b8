import { displayNameInputSchema, signUpInputSchema } from '../../src/domain/account';

it('collapses the whitespace inside a display name', () => {
  expect(displayNameInputSchema.validateSync('Sam \n Ortiz')).toBe('Sam Ortiz');
});

it.each([
  [7, false],
  [8, true],
])('a new password of length=%d has isValid=%s', (length, expected) => {
  const input = { email: 'sam@example.com', password: 'a'.repeat(length) };

  expect(signUpInputSchema.isValidSync(input)).toBe(expected);
});
