import { createId } from '../../src/domain/ids';
import { getCalendarDate } from '../../src/domain/time';
import { readDocument, writeDocument } from './documents';

function buildContent({ complexId, userId }) {
  return {
    complexId,
    authorId: userId,
    mentions: [],
    mentionUserIds: [],
    hidden: false,
    isRemoved: false,
    editedAt: null,
    createdAt: new Date(),
  };
}

export function buildPost(author, overrides = {}) {
  const defaults = { text: 'Test post', category: 'general', imageUrls: [], replyCount: 0 };
  return { ...buildContent(author), ...defaults, ...overrides };
}

export function buildReply(author, post, overrides = {}) {
  return { ...buildContent(author), postId: post.id, text: 'Test reply', ...overrides };
}

export function seedPost(author, { id = createId(), ...overrides } = {}) {
  return writeDocument(`posts/${id}`, buildPost(author, overrides));
}

export function seedReply(author, post, { id = createId(), ...overrides } = {}) {
  return writeDocument(`replies/${id}`, buildReply(author, post, overrides));
}

/** Covers the first "@" + `displayName` in `text`. */
export function buildMention(text, { userId, displayName }) {
  const start = text.indexOf(`@${displayName}`);
  return { userId, start, end: start + displayName.length + 1 };
}

/** The fields of a post or a reply whose `text` mentions `members`, as the server resolves them. */
export function buildResolvedText(text, ...members) {
  return {
    text,
    mentions: members.map(member => buildMention(text, member)),
    mentionUserIds: members.map(member => member.userId),
  };
}

/** Makes the server count `count` posts or listings of `member` today. */
export async function seedPublicationCount({ complexId, userId }, count) {
  const { timezone } = await readDocument(`complexes/${complexId}`);
  const path = `dailyCounters/${userId}_publications_${getCalendarDate(Date.now(), timezone)}`;
  await writeDocument(path, { complexId, userId, count });
}
