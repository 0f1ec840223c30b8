import type { ServerContext } from '../../functions/src/core/context';
import {
  buildConversationId,
  SUBJECT_COLLECTION_NAMES,
  type ConversationSubject,
} from '../../src/domain/conversation';
import { buildExcerpt } from '../../src/domain/text';
import { getHoursAgo, writeDemoDocument } from './demoContext';

type DemoMessage = [senderId: string, ageHours: number, text: string];

interface DemoConversation extends ConversationSubject {
  initiatorId: string;
  /** For a subject that no longer exists. */
  subjectTitle?: string;
  /** The participant who has not read the thread. */
  unreadUserId?: string;
  messages: [DemoMessage, ...DemoMessage[]];
}

const CONVERSATIONS: DemoConversation[] = [
  {
    subjectType: 'listing',
    subjectId: 'bike',
    ownerId: 'daniel',
    initiatorId: 'maria',
    unreadUserId: 'maria',
    messages: [
      ['maria', 25, 'Hi! Is the bike still available?'],
      ['daniel', 24.8, 'It is. Would you like to see it tomorrow evening?'],
      ['daniel', 24.7, 'I can bring it down to Lobby B.'],
      ['maria', 0.6, 'Perfect. 6:30?'],
      ['daniel', 0.2, 'See you then. I’ve reserved it for you 🚲'],
    ],
  },
  {
    subjectType: 'listing',
    subjectId: 'sofa',
    ownerId: 'maria',
    initiatorId: 'maximiliana',
    unreadUserId: 'maria',
    messages: [
      [
        'maximiliana',
        3.5,
        'Good afternoon! Could you tell me how deep the seat is, and whether the legs come off? Our hallway has a very tight corner, and the last sofa had to go back down in the elevator.',
      ],
      ['maria', 3.2, 'It’s 55 cm deep, and the legs unscrew.'],
      [
        'maximiliana',
        3,
        'Is it this model? https://furniture.example.com/catalog/living-room/two-seat-sofa-with-washable-covers',
      ],
    ],
  },
  {
    subjectType: 'lostfound',
    subjectId: 'keys',
    ownerId: 'priya',
    initiatorId: 'maria',
    messages: [
      ['maria', 27, 'I think these are my son’s keys.'],
      ['priya', 26.5, 'What’s the charm on the ring?'],
      ['maria', 26, 'A little green turtle!'],
    ],
  },
  {
    subjectType: 'listing',
    subjectId: 'skates',
    ownerId: 'maria',
    initiatorId: 'noor',
    messages: [
      ['noor', 190, 'Could I try the skates on tonight?'],
      ['maria', 189, 'Of course. I’ll be in Lobby A at 7.'],
      ['noor', 170, 'They fit perfectly, thank you!'],
    ],
  },
  {
    subjectType: 'listing',
    subjectId: 'lamp',
    subjectTitle: 'Brass desk lamp',
    ownerId: 'formerResident',
    initiatorId: 'maria',
    messages: [
      ['maria', 410, 'Does the lamp come with a bulb?'],
      ['formerResident', 408, 'It does. I move out on Friday, so any time before then.'],
    ],
  },
];

async function writeConversation(context: ServerContext, demo: DemoConversation): Promise<void> {
  const { subjectType, subjectId, ownerId, initiatorId, messages } = demo;
  const conversationId = buildConversationId(demo, initiatorId);
  const participantIds = [initiatorId, ownerId];
  const subjectPath = `${SUBJECT_COLLECTION_NAMES[subjectType]}/${subjectId}`;
  const subject = await context.firestore.doc(subjectPath).get();
  const [lastSenderId, lastAgeHours, lastText] = messages.at(-1) ?? messages[0];
  // Computed first, so that it is not later than the time of the last message.
  const lastMessageAt = getHoursAgo(lastAgeHours);

  const messageWrites = messages.map(([senderId, ageHours, text], index) =>
    writeDemoDocument(context, `messages/${conversationId}_${index}`, {
      conversationId,
      senderId,
      text,
      createdAt: getHoursAgo(ageHours),
    }),
  );
  const readWrites = participantIds
    .filter(userId => userId !== demo.unreadUserId)
    .map(userId =>
      writeDemoDocument(context, `conversationReads/${conversationId}_${userId}`, {
        conversationId,
        userId,
        readUntil: lastMessageAt,
      }),
    );
  const conversationWrite = writeDemoDocument(context, `conversations/${conversationId}`, {
    participantIds,
    inboxUserIds: participantIds,
    subjectType,
    subjectId,
    subjectTitle: demo.subjectTitle ?? subject.get('title'),
    lastSenderId,
    lastMessageText: buildExcerpt(lastText),
    lastMessageAt,
    createdAt: getHoursAgo(messages[0][1]),
  });
  await Promise.all([...messageWrites, ...readWrites, conversationWrite]);
}

export async function seedConversations(context: ServerContext): Promise<void> {
  await Promise.all(CONVERSATIONS.map(conversation => writeConversation(context, conversation)));
}
