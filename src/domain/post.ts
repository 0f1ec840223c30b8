import { array, number, object, type InferType } from 'yup';
import { CATEGORIES, type Category } from './category';
import { AppError } from './errors';
import { normalizeMentionText, type MentionText } from './mention';
import { defineDocument, defineImageList, defineRequiredText, field, idSchema } from './schema';
import { DAY_MS } from './time';

export const POST_LIMITS = {
  maxTextLength: 2000,
  maxReplyLength: 1000,
  maxImageCount: 4,
  editWindowMs: DAY_MS,
};

const offsetSchema = number().integer().defined();
const mentionListSchema = array(
  object({ userId: idSchema, start: offsetSchema, end: offsetSchema }),
).default([]);

const contentFields = {
  authorId: field.text,
  text: field.text,
  /** The author's claim. A mention counts only if its user is in `mentionUserIds`. */
  mentions: array(object({ userId: field.text, start: field.integer, end: field.integer })).default(
    [],
  ),
  /** Written by the server. */
  mentionUserIds: field.textList,
  hidden: field.flag,
  isRemoved: field.flag,
  editedAt: field.optionalTime,
  createdAt: field.time,
};

export const postSchema = defineDocument({
  ...contentFields,
  category: field.oneOf(CATEGORIES),
  imageUrls: field.textList,
  /** Excludes hidden replies. */
  replyCount: field.integer,
});
export type Post = InferType<typeof postSchema>;

export const replySchema = defineDocument({ ...contentFields, postId: field.text });
export type Reply = InferType<typeof replySchema>;

export function getContentType(content: Post | Reply): 'post' | 'reply' {
  return 'postId' in content ? 'reply' : 'post';
}

function defineTextInput(emptyMessage: string, maxLength: number) {
  return object({
    text: defineRequiredText(emptyMessage, maxLength),
    mentions: mentionListSchema,
    // Trimming the text moves the mention ranges, so the two fields are converted together.
  }).transform(({ text = '', mentions = [], ...otherFields }: Partial<MentionText>) => ({
    ...otherFields,
    ...normalizeMentionText({ text, mentions }),
  }));
}

export const postInputSchema = defineTextInput(
  'Write something to post.',
  POST_LIMITS.maxTextLength,
).shape({
  category: field.oneOf(CATEGORIES),
  photoUris: defineImageList(POST_LIMITS.maxImageCount),
});
export type PostInput = InferType<typeof postInputSchema>;

export const replyInputSchema = defineTextInput('Write a reply.', POST_LIMITS.maxReplyLength);

/** `now` is the server's time. Hidden content stays as it was reported. */
export function isEditable(content: Pick<Post, 'createdAt' | 'hidden'>, now: number): boolean {
  return !content.hidden && now < content.createdAt + POST_LIMITS.editWindowMs;
}

/** The rules enforce this too, but their denial does not give a reason. */
export function requireEditable(content: Post | Reply, now: number): void {
  if (!isEditable(content, now)) {
    const { id, hidden, createdAt } = content;
    throw new AppError(
      'failed-precondition',
      `Content is not editable: id=${id}, hidden=${hidden}, createdAt=${createdAt}, now=${now}`,
      hidden
        ? "This can't be edited while it's hidden from neighbors."
        : 'The 24 hours for editing have passed.',
    );
  }
}

/** Pushes for the new posts of one category replace each other. */
export function getPostCollapseKey(category: Category): string {
  return `category-${category}`;
}

export function getResolvedText({ text, mentions, mentionUserIds }: Post | Reply): MentionText {
  return { text, mentions: mentions.filter(({ userId }) => mentionUserIds.includes(userId)) };
}
