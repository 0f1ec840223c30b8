import { and, deleteDoc, or, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { posts, replies } from '../../data/collections/community';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument, updateDocument } from '../../data/writes';
import type { Category } from '../../domain/category';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { MentionText } from '../../domain/mention';
import type { Post, PostInput, Reply } from '../../domain/post';
import type { MemberDependencies } from '../dependencies';
import { createMentionsService } from './mentions.service';
import { createPhotosService } from './photos.service';

const REPLY_PAGE_SIZE = 50;

export function createCommunityService(dependencies: MemberDependencies) {
  const { client, complexId, member } = dependencies;
  const photos = createPhotosService(dependencies);
  const inComplex = where('complexId', '==', complexId);
  const isVisibleOrOwn = or(where('hidden', '==', false), where('authorId', '==', member.userId));
  const readableFilters = member.role === 'manager' ? [inComplex] : [inComplex, isVisibleOrOwn];

  return {
    ...createMentionsService(dependencies),

    /** Newest first. A null `category` means all of them. */
    watchPosts(category: Category | null): ListSource<Post> {
      const categoryFilters = category ? [where('category', '==', category)] : [];
      return createListSource({
        collection: posts,
        key: category ?? 'all',
        query: query(
          posts.getReference(client),
          and(...readableFilters, ...categoryFilters),
          orderBy('createdAt', 'desc'),
        ),
      });
    },

    watchPost(postId: string): DocumentSource<Post> {
      return createDocumentSource(client, posts, postId);
    },

    publishPost(postId: string, input: PostInput): Promise<void> {
      return photos.saveWithPhotos(
        { kind: 'posts', parentId: postId, uris: input.photoUris },
        photoUris => callFunction(client, 'publishPost', { ...input, photoUris, postId }),
      );
    },

    editPost(postId: string, { photoUris, ...fields }: PostInput): Promise<void> {
      return photos.saveWithPhotos(
        { kind: 'posts', parentId: postId, uris: photoUris },
        imageUrls =>
          updateDocument(posts.getDocumentReference(client, postId), {
            ...fields,
            imageUrls,
            editedAt: serverTimestamp(),
          }),
      );
    },

    deletePost(postId: string): Promise<void> {
      return withTimeout(deleteDoc(posts.getDocumentReference(client, postId)));
    },

    /** Oldest first. */
    watchReplies(postId: string): ListSource<Reply> {
      return createListSource({
        collection: replies,
        key: `post=${postId}`,
        query: query(
          replies.getReference(client),
          and(...readableFilters, where('postId', '==', postId)),
          orderBy('createdAt'),
        ),
        pageSize: REPLY_PAGE_SIZE,
      });
    },

    watchReply(replyId: string): DocumentSource<Reply> {
      return createDocumentSource(client, replies, replyId);
    },

    publishReply(replyId: string, postId: string, input: MentionText): Promise<void> {
      return createDocument(replies.getDocumentReference(client, replyId), {
        ...input,
        complexId,
        postId,
        authorId: member.userId,
        mentionUserIds: [],
        hidden: false,
        isRemoved: false,
        editedAt: null,
        createdAt: serverTimestamp(),
      });
    },

    editReply(replyId: string, input: MentionText): Promise<void> {
      return updateDocument(replies.getDocumentReference(client, replyId), {
        ...input,
        editedAt: serverTimestamp(),
      });
    },

    deleteReply(replyId: string): Promise<void> {
      return withTimeout(deleteDoc(replies.getDocumentReference(client, replyId)));
    },
  };
}
