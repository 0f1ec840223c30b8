import { doc, getDoc, setDoc } from 'firebase/firestore';
import { createId } from '../../src/domain/ids';
import { writeDocument } from '../support/documents';
import { describeAccess } from '../support/rules';

describe.each(['media', 'dailyCounters', 'rosterImports'])('%s', collectionName => {
  describeAccess('reading', [], async ({ caller: { complexId, userId }, firestore }) => {
    const path = `${collectionName}/${createId()}`;
    await writeDocument(path, { complexId, userId, uploaderId: userId });
    return getDoc(doc(firestore, path));
  });

  describeAccess('writing', [], ({ caller: { complexId, userId }, firestore }) =>
    setDoc(doc(firestore, collectionName, createId()), { complexId, userId, uploaderId: userId }),
  );
});
