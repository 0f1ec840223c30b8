import { isDeepStrictEqual } from 'node:util';
import {
  getMentionUserIds,
  MAX_MENTION_COUNT,
  selectValidMentions,
  type Mention,
  type MentionText,
} from '../../../src/domain/mention';
import { findTypedMentionIndexes } from '../../../src/domain/mentionInput';
import type { Post, Reply } from '../../../src/domain/post';
import { foldName } from '../../../src/domain/resident';
import type { ServerContext } from '../core/context';
import { readRow } from '../core/documents';
import { findAudienceIds } from '../notifications/recipients';
import { listCandidateNames } from './candidateNames';

/** Bounds the queries for a text that is full of "@". */
const MAX_NAME_LOOKUP_COUNT = 20;
/** The most values that a Firestore `in` filter takes. */
const MAX_CANDIDATE_COUNT = 30;

/** Matches the longest name that follows the "@" at `start`, unless two residents share it. */
async function findTypedMention(
  { firestore }: ServerContext,
  complexId: string,
  text: string,
  start: number,
): Promise<Mention | null> {
  const names = listCandidateNames(text, start).slice(-MAX_CANDIDATE_COUNT);
  if (names.length === 0) {
    return null;
  }
  const profiles = await firestore
    .collection('residentProfiles')
    .where('complexId', '==', complexId)
    .where('foldedName', 'in', names.map(foldName))
    .get();
  for (const name of names) {
    const [match, namesake] = profiles.docs.filter(
      profile => profile.get('foldedName') === foldName(name),
    );
    if (match) {
      return namesake ? null : { userId: match.id, start, end: start + name.length + 1 };
    }
  }
  return null;
}

/** Returns the first `MAX_MENTION_COUNT` picked or typed mentions of approved members. */
export async function resolveMentions(
  context: ServerContext,
  complexId: string,
  content: MentionText,
): Promise<Pick<Post, 'mentions' | 'mentionUserIds'>> {
  const { text } = content;
  const pickedMentions = selectValidMentions(content);
  const typedMentions = await Promise.all(
    findTypedMentionIndexes({ text, mentions: pickedMentions })
      .slice(0, MAX_NAME_LOOKUP_COUNT)
      .map(start => findTypedMention(context, complexId, text, start)),
  );
  const candidates = [...pickedMentions, ...typedMentions.filter(mention => mention !== null)];
  const memberIds = await findAudienceIds(context, complexId, {
    userIds: getMentionUserIds(candidates),
  });
  const memberMentions = candidates.filter(({ userId }) => memberIds.includes(userId));
  const validMentions = selectValidMentions({ text, mentions: memberMentions });
  const mentions = validMentions.slice(0, MAX_MENTION_COUNT);
  return { mentions, mentionUserIds: getMentionUserIds(mentions) };
}

/** Resolves the document as it is now, whichever event came. Returns null if it is deleted. */
export function resolveStoredMentions<Content extends Post | Reply>(
  context: ServerContext,
  path: string,
): Promise<Content | null> {
  const reference = context.firestore.doc(path);
  return context.firestore.runTransaction(async transaction => {
    const content = await readRow<Content>(reference, transaction);
    if (!content) {
      return null;
    }
    const resolution = await resolveMentions(context, content.complexId, content);
    const resolvedContent = { ...content, ...resolution };
    if (!isDeepStrictEqual(resolvedContent, content)) {
      transaction.update(reference, resolution);
    }
    return resolvedContent;
  });
}
