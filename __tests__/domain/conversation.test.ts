import {
  getOtherParticipantId,
  hasUnreadMessage,
  RECENT_CONVERSATION_COUNT,
} from '../../src/domain/conversation';

const CONVERSATION = {
  id: 'thread',
  participantIds: ['buyer', 'seller'],
  lastSenderId: 'buyer',
  lastMessageAt: 2000,
};

describe('getOtherParticipantId', () => {
  it.each([
    ['buyer', 'seller'],
    ['seller', 'buyer'],
  ])('pairs %s with %s', (userId, expectedId) => {
    expect(getOtherParticipantId(CONVERSATION, userId)).toBe(expectedId);
  });
});

describe('hasUnreadMessage', () => {
  it('is true for an incoming message with no read', () => {
    expect(hasUnreadMessage(CONVERSATION, 'seller', [])).toBe(true);
  });

  it('is true for a message that is newer than the read', () => {
    const reads = [{ conversationId: 'thread', readUntil: 1999 }];

    expect(hasUnreadMessage(CONVERSATION, 'seller', reads)).toBe(true);
  });

  it('is false once the last message is read', () => {
    const reads = [{ conversationId: 'thread', readUntil: 2000 }];

    expect(hasUnreadMessage(CONVERSATION, 'seller', reads)).toBe(false);
  });

  it('is false for the sender of the last message', () => {
    expect(hasUnreadMessage(CONVERSATION, 'buyer', [])).toBe(false);
  });

  it('is false for a conversation without messages', () => {
    expect(hasUnreadMessage({ ...CONVERSATION, lastSenderId: null }, 'buyer', [])).toBe(false);
  });

  it('is true for a conversation that predates a complete list of reads', () => {
    const reads = [{ conversationId: 'other', readUntil: 3000 }];

    expect(hasUnreadMessage(CONVERSATION, 'seller', reads)).toBe(true);
  });

  it('is false for a conversation that predates a truncated list of reads', () => {
    const read = { conversationId: 'other', readUntil: 3000 };
    const reads = Array(RECENT_CONVERSATION_COUNT).fill(read);

    expect(hasUnreadMessage(CONVERSATION, 'seller', reads)).toBe(false);
  });
});
