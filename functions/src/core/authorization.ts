import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { Membership } from '../../../src/domain/membership';
import type { ServerContext } from './context';
import { readRow } from './documents';

/** Reads the membership document, because custom claims are stale for up to an hour. */
export async function requireMember(
  { firestore }: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await readRow<Membership>(firestore.doc(`memberships/${userId}`), transaction);
  if (membership?.status !== 'approved') {
    throw new AppError(
      'permission-denied',
      `Approved membership required: userId=${userId}, status=${membership?.status}`,
    );
  }
  return membership;
}

export async function requireManager(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await requireMember(context, userId, transaction);
  if (membership.role !== 'manager') {
    throw new AppError('permission-denied', `Manager role required: userId=${userId}`);
  }
  return membership;
}

/** Reads the document at `path`. One of another complex is reported as missing. */
export async function requireRow<Row extends { complexId: string }>(
  { firestore }: ServerContext,
  complexId: string,
  path: string,
  transaction?: Transaction,
): Promise<Row> {
  const row = await readRow<Row>(firestore.doc(path), transaction);
  if (row?.complexId !== complexId) {
    throw new AppError('not-found', `Document not found: path=${path}, complexId=${complexId}`);
  }
  return row;
}
