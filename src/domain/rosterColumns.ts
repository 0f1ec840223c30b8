import type { RosterRow } from './roster';
import { foldText } from './search';
import { collapseWhitespace } from './text';

/** The titles of each column after `normalizeTitle`, in order of preference. */
const COLUMN_TITLES = {
  fullName: ['name', 'fullname', 'displayname', 'resident', 'tenant'],
  firstName: ['firstname', 'givenname'],
  lastName: ['lastname', 'surname', 'familyname'],
  email: ['email', 'primaryemail', 'mail'],
  tower: ['tower', 'towername', 'building', 'buildingname', 'bldg', 'block'],
  unit: ['unit', 'apartment', 'apt', 'flat', 'suite'],
};
type ColumnName = keyof typeof COLUMN_TITLES;

const REQUIRED_COLUMNS: Record<string, ColumnName[]> = {
  Name: ['fullName', 'firstName', 'lastName'],
  'E-mail': ['email'],
  Tower: ['tower'],
  Unit: ['unit'],
};

export interface RosterHeader {
  titles: string[];
  indexes: Map<string, number>;
  missingLabels: string[];
  /** How many of the four required fields have a column. */
  fieldCount: number;
}

/** Returns null for a name that is unknown or ambiguous. */
export type TowerResolver = (name: string) => string | null;

function foldToAlphanumeric(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** "Resident E-mail Address" becomes "email", and "Unit No." becomes "unit". */
function normalizeTitle(cell: string): string {
  return foldToAlphanumeric(cell).replace(/^(resident|tenant)(?=.)|(address|number|no)$/g, '');
}

export function readHeader(cells: string[]): RosterHeader {
  const titles = cells.map(normalizeTitle);
  const indexes = new Map<string, number>();
  for (const [columnName, knownTitles] of Object.entries(COLUMN_TITLES)) {
    const title = knownTitles.find(knownTitle => titles.includes(knownTitle));
    if (title) {
      indexes.set(columnName, titles.indexOf(title));
    }
  }
  const requirements = Object.entries(REQUIRED_COLUMNS);
  const missingLabels = requirements
    .filter(([, columnNames]) => !columnNames.some(name => indexes.has(name)))
    .map(([label]) => label);
  return { titles, indexes, missingLabels, fieldCount: requirements.length - missingLabels.length };
}

export function findHeaderProblem(header: RosterHeader): string | null {
  const { titles, indexes, missingLabels, fieldCount } = header;
  if (fieldCount === 0) {
    return 'Add a header row with the columns Name, E-mail, Tower and Unit.';
  }
  if (missingLabels.length > 0) {
    return `The header has no ${missingLabels.join(' or ')} column.`;
  }
  const repeatedTitle = [...indexes.values()]
    .map(index => titles[index])
    .find(title => titles.filter(other => other === title).length > 1);
  return repeatedTitle ? `Two columns are named “${repeatedTitle}”. Rename or delete one.` : null;
}

/** Removes invisible characters, and the `="0012"` and `'0012` forms that keep leading zeros. */
function cleanCell(cell: string): string {
  return collapseWhitespace(cell.replace(/\p{Cc}/gu, ' ').replace(/[\u200b\u200e\u200f]/g, ''))
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
    .normalize('NFC');
}

export function readRowFields(cells: string[], { indexes }: RosterHeader): RosterRow {
  const readCell = (name: ColumnName) => cleanCell(cells[indexes.get(name) ?? -1] ?? '');
  return {
    displayName: readCell('fullName') || `${readCell('firstName')} ${readCell('lastName')}`.trim(),
    email: readCell('email').toLowerCase(),
    towerName: readCell('tower'),
    unit: readCell('unit'),
  };
}

function getShortTowerName(name: string): string {
  return foldToAlphanumeric(name).replace(/^(tower|building|bldg|block)|(tower|building)$/, '');
}

/** Resolves "Tower B", "tower b" and "b" to the one of `towerNames` that they mean. */
export function createTowerResolver(towerNames: string[]): TowerResolver {
  const resolvedNames = new Map<string, string | null>();

  function findOnlyMatch(name: string, normalizeName: (name: string) => string): string | null {
    const matches = towerNames.filter(other => normalizeName(other) === normalizeName(name));
    return matches.length === 1 ? (matches[0] ?? null) : null;
  }

  return name => {
    if (!resolvedNames.has(name)) {
      resolvedNames.set(
        name,
        findOnlyMatch(name, foldText) ?? findOnlyMatch(name, getShortTowerName),
      );
    }
    return resolvedNames.get(name) ?? null;
  };
}
