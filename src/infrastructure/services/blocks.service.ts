import { deleteDoc, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { blocks } from '../../data/collections/moderation';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { createDocument } from '../../data/writes';
import type { Block } from '../../domain/block';
import type { ListSource } from '../../domain/interfaces/LiveSource';
import type { MemberDependencies } from '../dependencies';

/** Feeds filter with the first page, so it is far larger than a real list of blocks. */
const BLOCK_PAGE_SIZE = 1000;

export function createBlocksService({ client, complexId, member }: MemberDependencies) {
  const blockerId = member.userId;
  const getBlockReference = (blockedId: string) =>
    blocks.getDocumentReference(client, `${blockerId}_${blockedId}`);

  return {
    watchBlocks(): ListSource<Block> {
      return createListSource({
        collection: blocks,
        key: 'own',
        query: query(
          blocks.getReference(client),
          where('complexId', '==', complexId),
          where('blockerId', '==', blockerId),
          orderBy('createdAt', 'desc'),
        ),
        pageSize: BLOCK_PAGE_SIZE,
      });
    },

    blockNeighbor(blockedId: string): Promise<void> {
      const block = { complexId, blockerId, blockedId, createdAt: serverTimestamp() };
      return createDocument(getBlockReference(blockedId), block);
    },

    unblockNeighbor(blockedId: string): Promise<void> {
      return withTimeout(deleteDoc(getBlockReference(blockedId)));
    },
  };
}
