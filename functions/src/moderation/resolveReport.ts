import type { Transaction } from 'firebase-admin/firestore';
import { boolean, object } from 'yup';
import type { AuditAction } from '../../../src/domain/audit';
import { AppError } from '../../../src/domain/errors';
import {
  CONTENT_TYPES,
  REPORT_DECISIONS,
  REPORT_TARGET_TYPES,
  type Report,
  type ReportDecision,
} from '../../../src/domain/report';
import { field, idSchema } from '../../../src/domain/schema';
import { appendAuditEntry } from '../core/auditLog';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { readRow, readRows } from '../core/documents';
import { parseInput } from '../core/input';
import { getAuthorId, getContentPath, queryReports, type Content } from './content';

const resolutionSchema = object({
  targetType: field.oneOf(REPORT_TARGET_TYPES),
  targetId: idSchema,
  authorId: idSchema,
  decision: field.oneOf(REPORT_DECISIONS),
});

const visibilitySchema = object({
  targetType: field.oneOf(CONTENT_TYPES),
  targetId: idSchema,
  isHidden: boolean().required(),
});

function closeOpenReports(
  { firestore }: ServerContext,
  transaction: Transaction,
  reports: Report[],
  status: ReportDecision,
): void {
  for (const { id } of reports.filter(report => report.status === 'open')) {
    transaction.update(firestore.doc(`reports/${id}`), { status });
  }
}

function getAuditAction(isConversation: boolean, decision: ReportDecision): AuditAction {
  if (decision === 'dismissed') {
    return 'reportsDismissed';
  }
  return isConversation ? 'conversationReportHandled' : 'contentHidden';
}

/** Closes the open reports on a subject, and hides or restores its content if that still exists. */
export async function handleResolveReport(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { firestore } = context;
  const { complexId } = await requireManager(context, userId);
  const { decision, ...subject } = parseInput(resolutionSchema, data);
  const { targetType, targetId, authorId } = subject;
  const isConversation = targetType === 'conversation';
  const reference = isConversation ? null : firestore.doc(getContentPath({ targetType, targetId }));

  await firestore.runTransaction(async transaction => {
    const reports = await readRows<Report>(queryReports(context, complexId, subject), transaction);
    const statuses = reports.map(report => report.status);
    if (!statuses.includes('open')) {
      if (statuses.includes(decision)) {
        return;
      }
      throw new AppError(
        'failed-precondition',
        `No open report: targetType=${targetType}, targetId=${targetId}`,
        'Another manager has already reviewed this.',
      );
    }
    const content = reference && (await readRow<Content>(reference, transaction));
    if (reference && content?.complexId === complexId) {
      const isHidden = decision === 'actioned';
      transaction.update(reference, { hidden: isHidden, isRemoved: isHidden });
    }
    closeOpenReports(context, transaction, reports, decision);
    appendAuditEntry(context, transaction, {
      complexId,
      action: getAuditAction(isConversation, decision),
      actorId: userId,
      subjectUserId: authorId,
      targetType,
      targetId,
    });
  });
}

/** Hides or restores content, reported or not. The decision also closes its open reports. */
export async function handleSetContentHidden(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { complexId } = await requireManager(context, userId);
  const { isHidden, ...target } = parseInput(visibilitySchema, data);
  const path = getContentPath(target);

  await context.firestore.runTransaction(async transaction => {
    const content = await requireRow<Content>(context, complexId, path, transaction);
    if (content.hidden === isHidden && content.isRemoved === isHidden) {
      return;
    }
    const authorId = getAuthorId(content);
    const reportsQuery = queryReports(context, complexId, { ...target, authorId });
    const reports = await readRows<Report>(reportsQuery, transaction);
    transaction.update(context.firestore.doc(path), { hidden: isHidden, isRemoved: isHidden });
    closeOpenReports(context, transaction, reports, isHidden ? 'actioned' : 'dismissed');
    appendAuditEntry(context, transaction, {
      ...target,
      complexId,
      action: isHidden ? 'contentHidden' : 'contentRestored',
      actorId: userId,
      subjectUserId: authorId,
    });
  });
}
