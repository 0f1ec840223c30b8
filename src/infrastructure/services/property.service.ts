import { orderBy, query, setDoc, where, writeBatch } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import type { Collection } from '../../data/collection';
import { areas, complexes, towers } from '../../data/collections/property';
import { createDocumentSource } from '../../data/live/documentSource';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { updateDocument } from '../../data/writes';
import type { DocumentSource, ListSource } from '../../domain/interfaces/LiveSource';
import type { OfficeInput } from '../../domain/office';
import type { Area, Complex, Tower } from '../../domain/property';
import type { Dependencies } from '../dependencies';

/** Large enough that towers and areas load as one page. */
const PAGE_SIZE = 500;

export function createPropertyService({ client, complexId }: Dependencies) {
  function watchSorted<Row extends Tower>(collection: Collection<Row>): ListSource<Row> {
    return createListSource({
      collection,
      key: 'sorted',
      query: query(
        collection.getReference(client),
        where('complexId', '==', complexId),
        orderBy('sort'),
      ),
      pageSize: PAGE_SIZE,
    });
  }

  function saveRow<Row extends Tower>(
    collection: Collection<Row>,
    { id, ...fields }: Omit<Row, 'complexId'>,
  ): Promise<void> {
    const reference = collection.getDocumentReference(client, id);
    return withTimeout(setDoc(reference, { ...fields, complexId }));
  }

  function saveOrder(collection: Collection<Tower>, ids: string[]): Promise<void> {
    const batch = writeBatch(client.firestore);
    ids.forEach((id, sort) => batch.update(collection.getDocumentReference(client, id), { sort }));
    return withTimeout(batch.commit());
  }

  function updateOffice({ officePhone, emergencyPhone, officeHours }: OfficeInput): Promise<void> {
    return updateDocument(complexes.getDocumentReference(client, complexId), {
      officePhone: officePhone || null,
      emergencyPhone: emergencyPhone || null,
      officeHours: officeHours || null,
    });
  }

  return {
    updateOffice,
    watchComplex: (): DocumentSource<Complex> => createDocumentSource(client, complexes, complexId),
    watchTowers: (): ListSource<Tower> => watchSorted(towers),
    watchAreas: (): ListSource<Area> => watchSorted(areas),
    saveTower: (tower: Omit<Tower, 'complexId'>): Promise<void> => saveRow(towers, tower),
    saveArea: (area: Omit<Area, 'complexId'>): Promise<void> => saveRow(areas, area),
    saveTowerOrder: (towerIds: string[]): Promise<void> => saveOrder(towers, towerIds),
    saveAreaOrder: (areaIds: string[]): Promise<void> => saveOrder(areas, areaIds),
    deleteTower: (towerId: string): Promise<void> =>
      callFunction(client, 'deleteTower', { towerId }),
  };
}
