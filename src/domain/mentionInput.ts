import { ACCOUNT_LIMITS } from './account';
import { MENTION_SIGN_PATTERN, shiftMention, type Mention, type MentionText } from './mention';

// An "@" after one of these belongs to an e-mail address.
const ADDRESS_CHARACTER_PATTERN = /[\w\u00c0-\u024f]/;
const NAME_START_PATTERN = new RegExp(`${MENTION_SIGN_PATTERN.source}(?!\\s)`, 'g');
const NAME_END_PATTERN = /[\n.,;:!?、。，！？]/;

export interface TextRange {
  start: number;
  end: number;
}

/** A name that is being typed. The range covers "@" and `name`. */
export interface MentionQuery extends TextRange {
  name: string;
}

export interface EditResult extends MentionText {
  cursorIndex: number;
}

/** Returns the index of each "@" that starts a name and lies outside every mention. */
export function findTypedMentionIndexes({ text, mentions }: MentionText): number[] {
  return Array.from(text.matchAll(NAME_START_PATTERN), match => match.index).filter(
    index =>
      !ADDRESS_CHARACTER_PATTERN.test(text.charAt(index - 1)) &&
      !mentions.some(({ start, end }) => start <= index && index < end),
  );
}

export function findMentionQuery(content: MentionText, cursorIndex: number): MentionQuery | null {
  const text = content.text.slice(0, cursorIndex);
  const name = text.split(MENTION_SIGN_PATTERN).at(-1) ?? '';
  const start = text.length - name.length - 1;
  const isName = name.length <= ACCOUNT_LIMITS.maxNameLength && !NAME_END_PATTERN.test(name);
  return isName && findTypedMentionIndexes({ ...content, text }).includes(start)
    ? { start, end: text.length, name }
    : null;
}

/** Mentions after `range` follow their text. One that `range` cuts into becomes plain text. */
function replaceRange(content: MentionText, range: TextRange, insertion: string): EditResult {
  const cursorIndex = range.start + insertion.length;
  return {
    text: content.text.slice(0, range.start) + insertion + content.text.slice(range.end),
    mentions: [
      ...content.mentions.filter(mention => mention.end <= range.start),
      ...content.mentions
        .filter(mention => mention.start >= range.end)
        .map(mention => shiftMention(mention, cursorIndex - range.end)),
    ],
    cursorIndex,
  };
}

/** Replaces `query` with the resident's name, and puts the cursor after a following space. */
export function insertMention(
  content: MentionText,
  query: MentionQuery,
  { id: userId, displayName }: { id: string; displayName: string },
): EditResult {
  const label = `@${displayName}`;
  const end = content.text[query.end] === ' ' ? query.end + 1 : query.end;
  const result = replaceRange(content, { start: query.start, end }, `${label} `);
  const mention: Mention = { userId, start: query.start, end: query.start + label.length };
  return { ...result, mentions: [...result.mentions, mention] };
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((codeUnit, position) => codeUnit !== second[position]);
  return index < 0 ? first.length : index;
}

/**
 * A text input reports only `newText`, so the edit is inferred. Where repeated characters allow
 * several positions for it, the one nearest to the previous `cursorIndex` is taken.
 */
export function applyTextChange(
  content: MentionText,
  newText: string,
  cursorIndex: number,
): EditResult {
  const oldUnits = content.text.split('');
  const newUnits = newText.split('');
  const minLength = Math.min(oldUnits.length, newUnits.length);
  const maxStart = countCommonPrefix(oldUnits, newUnits);
  const maxSuffixLength = countCommonPrefix(oldUnits.reverse(), newUnits.reverse());
  const start = Math.min(maxStart, Math.max(cursorIndex, minLength - maxSuffixLength));
  const suffixLength = Math.min(maxSuffixLength, minLength - start);
  const insertion = newText.slice(start, newText.length - suffixLength);
  return replaceRange(content, { start, end: content.text.length - suffixLength }, insertion);
}
