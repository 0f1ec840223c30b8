import { readFileSync } from 'node:fs';
import {
  DEMO_PROJECT_ID,
  getPortOffset,
  getPorts,
  HANDLER_PROJECT_ID,
} from '../../dev/environment';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  fields: IndexField[];
}

/**
 * The emulator also reports queries of equality filters alone, which Firestore serves by merging
 * single-field indexes. No query sorts by these fields, so an index that ends in one is such a query.
 */
const EQUALITY_FIELD_PATTERN = /(Id|Ids|Type)$|^(status|role|kind|hidden|email|unit)$/;

/** Equality filters can be declared in any order; only the position of sort fields matters. */
function getSignature({ collectionGroup, fields }: CompositeIndex): string {
  const names = fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  const isSortField = (name: string, index: number) =>
    index === names.length - 1 || name.endsWith('DESCENDING');
  return JSON.stringify([collectionGroup, [...names].sort(), names.filter(isSortField)]);
}

function isEqualityOnly({ fields }: CompositeIndex): boolean {
  return (
    fields.every(field => field.order !== 'DESCENDING') &&
    EQUALITY_FIELD_PATTERN.test(fields.at(-1)?.fieldPath ?? '')
  );
}

export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const declaredSignatures = new Set(declaredIndexes.map(getSignature));
  return usedIndexes.filter(
    index => !isEqualityOnly(index) && !declaredSignatures.has(getSignature(index)),
  );
}

async function fetchUsedIndexes(port: number, projectId: string): Promise<CompositeIndex[]> {
  const projectUrl = `http://127.0.0.1:${port}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage failed: projectId=${projectId}, status=${response.status}`);
  }
  const usage: { reports?: { index: { name: string; fields: IndexField[] } }[] } =
    await response.json();
  return (usage.reports ?? []).map(({ index }) => ({
    collectionGroup: index.name.split('/')[5] ?? '',
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/** The emulator enforces no index, so this compares the queries that ran with the declared ones. */
export async function checkCompositeIndexes(portOffsets = [getPortOffset()]): Promise<boolean> {
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const ports = portOffsets.map(portOffset => getPorts(portOffset).firestore);
  const usedIndexes = await Promise.all(
    ports.flatMap(port =>
      [DEMO_PROJECT_ID, HANDLER_PROJECT_ID].map(projectId => fetchUsedIndexes(port, projectId)),
    ),
  );
  const missingIndexes = findMissingIndexes(usedIndexes.flat(), indexes);
  for (const index of missingIndexes) {
    console.error(`Missing from firestore.indexes.json: ${JSON.stringify(index)}`);
  }
  return missingIndexes.length === 0;
}
