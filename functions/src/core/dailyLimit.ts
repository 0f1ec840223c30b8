import type { Transaction } from 'firebase-admin/firestore';
import { DAILY_LIMITS, type LimitedAction } from '../../../src/domain/dailyLimits';
import { AppError } from '../../../src/domain/errors';
import type { Complex } from '../../../src/domain/property';
import { DAY_MS, getCalendarDate } from '../../../src/domain/time';
import { requireRow } from './authorization';
import type { ServerContext } from './context';

/** Counts one action, or throws at its limit. It reads and then writes: call it after all reads. */
export async function consumeDailyLimit(
  context: ServerContext,
  transaction: Transaction,
  { userId, complexId }: { userId: string; complexId: string },
  action: LimitedAction,
): Promise<void> {
  const { timezone } = await requireRow<Complex>(context, complexId, `complexes/${complexId}`);
  const date = getCalendarDate(Date.now(), timezone);
  const reference = context.firestore.doc(`dailyCounters/${userId}_${action}_${date}`);
  const count: number = (await transaction.get(reference)).get('count') ?? 0;
  if (count >= DAILY_LIMITS[action]) {
    throw new AppError(
      'resource-exhausted',
      `Daily limit exceeded: userId=${userId}, action=${action}, date=${date}, count=${count}`,
      'Daily limit reached. You can try again tomorrow.',
    );
  }
  const expiresAt = new Date(Date.now() + 2 * DAY_MS);
  transaction.set(reference, { complexId, userId, count: count + 1, expiresAt });
}
