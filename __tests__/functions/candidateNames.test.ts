import { listCandidateNames } from '../../functions/src/community/candidateNames';
import { ACCOUNT_LIMITS } from '../../src/domain/account';

it('lists the candidates at word ends, longest first', () => {
  expect(listCandidateNames('Hi @Sam Ortiz!\nBye', 3)).toEqual(['Sam Ortiz!', 'Sam Ortiz', 'Sam']);
});

it('lists a candidate at each character of unspaced text', () => {
  expect(listCandidateNames('@李明好', 0)).toEqual(['李明好', '李明', '李']);
});

it('ends no candidate with a closing quote', () => {
  expect(listCandidateNames("'@Sam' said", 1)).toEqual(["Sam' said", 'Sam']);
});

it('keeps a combining accent with its letter', () => {
  expect(listCandidateNames('@Rene\u0301', 0)).toEqual(['Rene\u0301']);
});

it('does not split a surrogate pair at the maximum length', () => {
  const name = 'a'.repeat(ACCOUNT_LIMITS.maxNameLength - 1);

  expect(listCandidateNames(`@${name}😀`, 0)).toEqual([name]);
});
