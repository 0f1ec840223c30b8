import { FORMER_RESIDENT_NAME } from './resident';

export const MAX_MENTION_COUNT = 10;

/** Japanese keyboards type the full-width sign. */
export const MENTION_SIGN_PATTERN = /[@＠]/;

/** `start` and `end` are UTF-16 offsets that cover "@Name". `end` is exclusive. */
export interface Mention {
  userId: string;
  start: number;
  end: number;
}

export interface MentionText {
  text: string;
  mentions: Mention[];
}

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  userId: string | null;
}

export function shiftMention(mention: Mention, offset: number): Mention {
  return { ...mention, start: mention.start + offset, end: mention.end + offset };
}

export function getMentionUserIds(mentions: Mention[]): string[] {
  return [...new Set(mentions.map(mention => mention.userId))];
}

/** Sorts the mentions, and drops any that is out of bounds, overlaps another or lacks its "@". */
export function selectValidMentions({ text, mentions }: MentionText): Mention[] {
  const validMentions: Mention[] = [];
  for (const mention of [...mentions].sort((first, second) => first.start - second.start)) {
    const { start, end } = mention;
    const minStart = validMentions.at(-1)?.end ?? 0;
    const isInBounds = start >= minStart && end > start + 1 && end <= text.length;
    if (isInBounds && MENTION_SIGN_PATTERN.test(text.charAt(start))) {
      validMentions.push(mention);
    }
  }
  return validMentions;
}

/** Trims the text, and keeps the first `MAX_MENTION_COUNT` valid mentions. */
export function normalizeMentionText({ text, mentions }: MentionText): MentionText {
  const offset = text.trimStart().length - text.length;
  const trimmed = {
    text: text.trim(),
    mentions: mentions.map(mention => shiftMention(mention, offset)),
  };
  return { ...trimmed, mentions: selectValidMentions(trimmed).slice(0, MAX_MENTION_COUNT) };
}

export function splitIntoSegments(content: MentionText): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { userId, start, end } of selectValidMentions(content)) {
    segments.push({ text: content.text.slice(index, start), userId: null });
    segments.push({ text: content.text.slice(start, end), userId });
    index = end;
  }
  segments.push({ text: content.text.slice(index), userId: null });
  return segments.filter(segment => segment.text !== '');
}

function joinSegments(segments: TextSegment[]): MentionText {
  const mentions: Mention[] = [];
  let text = '';
  for (const { userId, text: segmentText } of segments) {
    if (userId) {
      mentions.push({ userId, start: text.length, end: text.length + segmentText.length });
    }
    text += segmentText;
  }
  return { text, mentions };
}

/** Replaces each mention of `userId` with the plain text "@Former resident". */
export function anonymizeMentions(content: MentionText, userId: string): MentionText {
  const replacement = { text: `@${FORMER_RESIDENT_NAME}`, userId: null };
  return joinSegments(
    splitIntoSegments(content).map(segment => (segment.userId === userId ? replacement : segment)),
  );
}

/** Returns the text for a notification, which must hold no name that could outlive an account. */
export function redactMentions(content: MentionText, recipientId?: string): string {
  const getLabel = (userId: string) => (userId === recipientId ? '@you' : '@neighbor');
  return splitIntoSegments(content)
    .map(({ text, userId }) => (userId ? getLabel(userId) : text))
    .join('');
}
