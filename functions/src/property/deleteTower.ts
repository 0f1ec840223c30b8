import { object } from 'yup';
import { AppError } from '../../../src/domain/errors';
import type { Tower } from '../../../src/domain/property';
import { idSchema } from '../../../src/domain/schema';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

const requestSchema = object({ towerId: idSchema });

export async function handleDeleteTower(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { firestore } = context;
  const { complexId } = await requireManager(context, userId);
  const { towerId } = parseInput(requestSchema, data);
  const path = `towers/${towerId}`;
  const queryTower = (collectionName: string) =>
    firestore.collection(collectionName).where('towerId', '==', towerId).limit(1);

  await firestore.runTransaction(async transaction => {
    const tower = await requireRow<Tower>(context, complexId, path, transaction);
    const members = await transaction.get(
      queryTower('memberships').where('status', 'in', ['pending', 'approved']),
    );
    const areas = await transaction.get(queryTower('areas'));
    if (!members.empty || !areas.empty) {
      throw new AppError(
        'failed-precondition',
        `Tower is in use: towerId=${towerId}, hasMembers=${!members.empty}, hasAreas=${!areas.empty}`,
        `${tower.name} still has ${members.empty ? 'areas' : 'residents'}. Move them first.`,
      );
    }
    transaction.delete(firestore.doc(path));
  });
}
