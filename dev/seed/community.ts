import { handleReplyWritten } from '../../functions/src/community/replyWritten';
import type { ServerContext } from '../../functions/src/core/context';
import { readRow } from '../../functions/src/core/documents';
import type { Category } from '../../src/domain/category';
import { getMentionUserIds } from '../../src/domain/mention';
import type { Reply } from '../../src/domain/post';
import { getHoursAgo, writeDemoDocument, writeDemoImages } from './demoContext';

interface DemoContent {
  authorId: string;
  text: string;
  ageHours: number;
  isEdited?: boolean;
}

interface DemoPost extends DemoContent {
  id: string;
  category: Category;
  illustrations?: string[];
  replies?: DemoContent[];
}

const POSTS: DemoPost[] = [
  {
    id: 'pianoTuner',
    authorId: 'daniel',
    category: 'questions',
    text: 'Can anyone recommend a piano tuner? @Priya Nair I think you had one in last month.',
    ageHours: 0.6,
    replies: [
      {
        authorId: 'priya',
        text: 'Yes! He was on time and finished in an hour. I’ll leave his card at the front desk.',
        ageHours: 0.5,
      },
      { authorId: 'li', text: 'That sounds like good news for @María García too.', ageHours: 0.4 },
      { authorId: 'maria', text: 'It is! Shall we book him for the same morning?', ageHours: 0.3 },
      {
        authorId: 'elena',
        text: 'Tell the office the day, and we’ll have a visitor parking pass ready.',
        ageHours: 0.1,
      },
    ],
  },
  {
    id: 'potluck',
    authorId: 'priya',
    category: 'events',
    text: 'Rooftop potluck this Friday at 7. Bring a dish!',
    ageHours: 2,
    isEdited: true,
    illustrations: ['shallow-pan-of-food', 'cityscape-at-dusk'],
    replies: [
      { authorId: 'noor', text: 'I’m bringing maqluba. Come hungry 😋', ageHours: 1.8 },
      { authorId: 'renee', text: 'Two tarts from us. Are kids welcome?', ageHours: 1.5 },
      { authorId: 'priya', text: '@Renée Dubois of course!', ageHours: 1.4 },
    ],
  },
  {
    id: 'garageGate',
    authorId: 'li',
    category: 'safety',
    text: 'The garage gate is closing slowly again. Please wait for it behind you.',
    ageHours: 5,
    replies: [
      { authorId: 'marcus', text: 'Thanks, @Li Wei. A technician comes tomorrow.', ageHours: 4 },
    ],
  },
  {
    id: 'bakery',
    authorId: 'maria',
    category: 'recommendations',
    text: 'The new bakery on Pier Street gives Harbor View residents 10% off before 9 AM. Get the almond croissant.',
    ageHours: 7,
    illustrations: ['croissant'],
    replies: [{ authorId: 'daniel', text: 'Went this morning. You were right.', ageHours: 3 }],
  },
  {
    id: 'reportedPost',
    authorId: 'sam',
    category: 'general',
    text: 'Make $5,000 a week from home!!! Only 3 spots left in my crypto club. Ask me how.',
    ageHours: 9,
  },
  {
    id: 'herbGarden',
    authorId: 'maximiliana',
    category: 'recommendations',
    text: 'After three summers of trial and error, here is what survives on a windy balcony.\n\nRosemary and thyme don’t mind anything. Tomatoes need a heavy pot and the corner by the wall. Sunflowers work if you choose a dwarf kind. Basil gave up every single time, so it now lives in the kitchen.\n\nI have more seedlings than I can keep. @Noor Haddad and @Renée Dubois have first pick, and the rest go to whoever asks.',
    ageHours: 27,
    illustrations: ['herb', 'tomato', 'sunflower', 'potted-plant'],
  },
  {
    id: 'bookSwap',
    authorId: 'elena',
    category: 'general',
    text: 'The book swap shelf in Lobby A is up. Take one, leave one. 📚',
    ageHours: 50,
  },
  {
    id: 'runningGroup',
    authorId: 'noor',
    category: 'events',
    text: 'Easy 5K along the harbor, Sundays at 8. We meet by the Tower B mailboxes, and nobody gets left behind.',
    ageHours: 76,
    replies: [{ authorId: 'sam', text: 'Count me in.', ageHours: 70 }],
  },
  {
    id: 'batteries',
    authorId: 'renee',
    category: 'questions',
    text: 'Where do old batteries go? I can’t find a bin in the recycling room.',
    ageHours: 120,
    replies: [
      { authorId: 'elena', text: 'In the green box at the office, by the door.', ageHours: 118 },
    ],
  },
];

async function buildContent(context: ServerContext, content: DemoContent) {
  const { authorId, text, ageHours, isEdited } = content;
  const profiles = await context.firestore.collection('residentProfiles').get();
  const mentions = profiles.docs.flatMap(profile => {
    const label = `@${profile.get('displayName')}`;
    const start = text.indexOf(label);
    return start < 0 ? [] : [{ userId: profile.id, start, end: start + label.length }];
  });
  return {
    authorId,
    text,
    mentions,
    mentionUserIds: getMentionUserIds(mentions),
    hidden: false,
    isRemoved: false,
    editedAt: isEdited ? getHoursAgo(ageHours / 2) : null,
    createdAt: getHoursAgo(ageHours),
  };
}

async function seedPost(context: ServerContext, post: DemoPost): Promise<void> {
  const { id, authorId, category, illustrations = [], replies = [] } = post;
  const owner = { uploaderId: authorId, kind: 'posts', parentId: id } as const;
  await writeDemoDocument(context, `posts/${id}`, {
    ...(await buildContent(context, post)),
    category,
    imageUrls: await writeDemoImages(context, owner, illustrations),
    replyCount: replies.length,
  });
  for (const [index, reply] of replies.entries()) {
    const content = await buildContent(context, reply);
    await writeDemoDocument(context, `replies/${id}${index}`, { ...content, postId: id });
  }
}

/** Gives the resident's test login a mention and a reply under Notifications. */
async function seedNotifications(context: ServerContext): Promise<void> {
  for (const id of ['bakery0', 'pianoTuner1']) {
    const after = await readRow<Reply>(context.firestore.doc(`replies/${id}`));
    await handleReplyWritten(context, { id, before: null, after });
  }
}

export async function seedCommunity(context: ServerContext): Promise<void> {
  await Promise.all(POSTS.map(post => seedPost(context, post)));
  await seedNotifications(context);
}
