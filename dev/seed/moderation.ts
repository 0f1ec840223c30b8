import type { ServerContext } from '../../functions/src/core/context';
import { toRow } from '../../functions/src/core/documents';
import { handleSubmitReport } from '../../functions/src/moderation/submitReport';
import { syncReport } from '../../functions/src/moderation/syncReport';
import {
  buildReportId,
  type ContentReference,
  type Report,
  type ReportReason,
} from '../../src/domain/report';
import { getHoursAgo, writeDemoDocument } from './demoContext';

interface DemoReport extends ContentReference {
  reporterId: string;
  reason: ReportReason;
  note?: string;
  ageHours: number;
}

const SPAM_POST = { targetType: 'post', targetId: 'reportedPost' } as const;

const REPORTS: DemoReport[] = [
  { ...SPAM_POST, reporterId: 'daniel', reason: 'spam', ageHours: 8 },
  { ...SPAM_POST, reporterId: 'maximiliana', reason: 'unsafe', ageHours: 6 },
  {
    ...SPAM_POST,
    reporterId: 'priya',
    reason: 'spam',
    note: 'The same flyer was under every door on our floor.',
    ageHours: 1,
  },
  {
    targetType: 'listing',
    targetId: 'piano',
    reporterId: 'sam',
    reason: 'other',
    note: 'This looks like the piano from the lounge.',
    ageHours: 4,
  },
];

async function seedReport(context: ServerContext, demo: DemoReport): Promise<void> {
  const reference = context.firestore.doc(`reports/${buildReportId(demo, demo.reporterId)}`);
  await handleSubmitReport(context, { userId: demo.reporterId, data: demo });
  await reference.update({ createdAt: getHoursAgo(demo.ageHours) });
  if (demo.ageHours < 2) {
    const after = toRow<Report>(await reference.get());
    await syncReport(context, { id: after.id, before: null, after });
  }
}

function seedConversationReport(context: ServerContext): Promise<void> {
  const target = { targetType: 'conversation', targetId: 'listing_teapot_sam' } as const;
  const messages = [
    { senderId: 'renee', ageHours: 31, text: 'No thank you, I only want to sell the teapot.' },
    { senderId: 'sam', ageHours: 30, text: 'You’ll regret it. I’ll keep asking until you join.' },
  ].map(({ ageHours, ...message }, index) => ({
    ...message,
    id: `${target.targetId}_${index}`,
    sentAt: getHoursAgo(ageHours).getTime(),
  }));
  return writeDemoDocument(context, `reports/${buildReportId(target, 'renee')}`, {
    ...target,
    reporterId: 'renee',
    authorId: 'sam',
    postId: null,
    reason: 'harassment',
    note: '',
    evidence: { title: null, text: '', mentionUserIds: [], imageUrls: [], messages },
    status: 'open',
    createdAt: getHoursAgo(29),
  });
}

export async function seedModeration(context: ServerContext): Promise<void> {
  for (const report of REPORTS) {
    await seedReport(context, report);
  }
  await seedConversationReport(context);
  await writeDemoDocument(context, 'blocks/renee_sam', {
    blockerId: 'renee',
    blockedId: 'sam',
    createdAt: getHoursAgo(29),
  });
}
