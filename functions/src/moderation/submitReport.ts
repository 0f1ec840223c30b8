import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  AUTO_HIDE_REPORT_COUNT,
  buildReportId,
  reportInputSchema,
  reportTargetSchema,
  type Report,
  type ReportReceipt,
  type ReportTarget,
} from '../../../src/domain/report';
import { requireMember } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeDailyLimit } from '../core/dailyLimit';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import { getContentPath, queryReports } from './content';
import { copyEvidence } from './copyEvidence';

/** A conversation continues after a decision, so its report reopens for other messages. */
function canReopenReport(report: Report, { targetType, messageIds }: ReportTarget): boolean {
  const reviewedIds = report.evidence.messages.map(message => message.id);
  return (
    targetType === 'conversation' &&
    report.status !== 'open' &&
    messageIds.some(id => !reviewedIds.includes(id))
  );
}

export async function handleSubmitReport(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<ReportReceipt> {
  const { firestore } = context;
  const reporter = await requireMember(context, userId);
  const { complexId } = reporter;
  const target = parseInput(reportTargetSchema, data);
  const { targetType, targetId } = target;
  const input = parseInput(reportInputSchema, data);
  const reference = firestore.doc(`reports/${buildReportId(target, userId)}`);

  return firestore.runTransaction(async transaction => {
    const previous = await readRow<Report>(reference, transaction);
    if (previous && !canReopenReport(previous, target)) {
      return { isDuplicate: true };
    }
    const copy = await copyEvidence(context, transaction, reporter, target);
    if (copy.authorId === userId) {
      throw new AppError('invalid-argument', `Reporter is the author: targetId=${targetId}`);
    }
    const subject = { targetType, targetId, authorId: copy.authorId };
    const openReports = await transaction.get(
      queryReports(context, complexId, subject).where('status', '==', 'open').select(),
    );
    await consumeDailyLimit(context, transaction, reporter, 'reports');
    transaction.set(reference, {
      ...subject,
      ...copy,
      ...input,
      complexId,
      reporterId: userId,
      status: 'open',
      createdAt: FieldValue.serverTimestamp(),
    });
    if (targetType !== 'conversation' && openReports.size + 1 >= AUTO_HIDE_REPORT_COUNT) {
      transaction.update(firestore.doc(getContentPath({ targetType, targetId })), { hidden: true });
    }
    return { isDuplicate: false };
  });
}
