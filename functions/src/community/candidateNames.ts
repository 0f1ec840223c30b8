import { ACCOUNT_LIMITS } from '../../../src/domain/account';
import { MENTION_SIGN_PATTERN } from '../../../src/domain/mention';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const COMBINING_MARK_PATTERN = /\p{M}/u;
// These scripts put no space after a name. Korean attaches particles and honorifics to it.
const UNSPACED_SCRIPT_PATTERN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
// Matching ignores these, so a mention that ended with one would cover a character too many.
const IGNORED_CHARACTER_PATTERN = /[\s'’]/;

function canEndName(character: string, nextCharacter = ''): boolean {
  if (IGNORED_CHARACTER_PATTERN.test(character) || COMBINING_MARK_PATTERN.test(nextCharacter)) {
    return false;
  }
  return (
    !WORD_CHARACTER_PATTERN.test(nextCharacter) ||
    UNSPACED_SCRIPT_PATTERN.test(character + nextCharacter)
  );
}

/** Returns the texts after the "@" at `signIndex` that could be a whole name, longest first. */
export function listCandidateNames(text: string, signIndex: number): string[] {
  const [line = ''] = text.slice(signIndex + 1).split('\n');
  const [untilNextSign = ''] = line.split(MENTION_SIGN_PATTERN);
  const characters = Array.from(untilNextSign);
  const names: string[] = [];
  let name = '';
  for (const [index, character] of characters.entries()) {
    name += character;
    if (name.length > ACCOUNT_LIMITS.maxNameLength) {
      break;
    }
    if (canEndName(character, characters[index + 1])) {
      names.unshift(name);
    }
  }
  return names;
}
