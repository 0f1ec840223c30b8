import Papa from 'papaparse';
import { object, string, type InferType } from 'yup';
import { AppError } from './errors';
import type { PickedFile } from './interfaces/Device';
import { getResidenceKey, MEMBERSHIP_LIMITS } from './membership';
import {
  createTowerResolver,
  findHeaderProblem,
  readHeader,
  readRowFields,
  type RosterHeader,
  type TowerResolver,
} from './rosterColumns';
import { defineDocument, defineRequiredText, field, idSchema } from './schema';

export const ROSTER_LIMITS = {
  maxRowCount: 50_000,
  maxByteCount: 10 * 1024 * 1024,
  maxNameLength: 100,
  maxEmailLength: 254,
  uploadChunkSize: 250,
};

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;
// One pattern for the parser and the server: yup is too slow for 50,000 rows on a phone.
const EMAIL_PATTERN = /^[^\s@,;:<>]+@[^\s@,;:<>.]+(\.[^\s@,;:<>.]+)+$/;

export const rosterEntrySchema = defineDocument({
  displayName: field.text,
  /** Lowercase. */
  email: field.text,
  towerId: field.text,
  unit: field.text,
});
export type RosterEntry = InferType<typeof rosterEntrySchema>;

export const rosterEntryInputSchema = object({
  displayName: defineRequiredText('The name is missing.', ROSTER_LIMITS.maxNameLength),
  email: string().lowercase().required().max(ROSTER_LIMITS.maxEmailLength).matches(EMAIL_PATTERN),
  towerId: idSchema,
  unit: defineRequiredText('The unit is missing.', MEMBERSHIP_LIMITS.maxUnitLength),
});
export type RosterEntryInput = InferType<typeof rosterEntryInputSchema>;

export interface RosterRow {
  displayName: string;
  email: string;
  towerName: string;
  unit: string;
}

export interface RosterError {
  /** Counts from 1, as a text editor does. */
  line: number;
  message: string;
}

export interface ParsedRoster {
  rows: RosterRow[];
  errors: RosterError[];
}

interface CsvRecord {
  line: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

/** Returns the first `maxCount` records that are not blank. */
function readRecords(text: string, delimiter: string, maxCount: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      const content = cells.join('');
      if (content.trim() !== '') {
        records.push({ line, cells, hasInvalidQuotes: errors.length > 0 });
      }
      line += content.split('\n').length;
      if (records.length >= maxCount) {
        parser.abort();
      }
    },
  });
  return records;
}

/** Chooses the record and the delimiter that name the most columns, which skips title rows. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    readRecords(text, delimiter, HEADER_SEARCH_ROW_COUNT).map(({ line, cells }) => ({
      delimiter,
      line,
      header: readHeader(cells),
    })),
  );
  const maxFieldCount = Math.max(...candidates.map(({ header }) => header.fieldCount));
  return candidates.find(({ header }) => header.fieldCount === maxFieldCount);
}

function findRowProblem({ displayName, email, towerName, unit }: RosterRow): string | null {
  const { maxNameLength, maxEmailLength } = ROSTER_LIMITS;
  const { maxUnitLength } = MEMBERSHIP_LIMITS;
  const valuesByLabel = { name: displayName, 'e-mail': email, tower: towerName, unit };
  const [missingLabel] = Object.entries(valuesByLabel).find(([, value]) => value === '') ?? [];
  if (missingLabel) {
    return `The ${missingLabel} is missing.`;
  }
  if (displayName.length > maxNameLength) {
    return `The name is longer than ${maxNameLength} characters.`;
  }
  if (email.length > maxEmailLength || !EMAIL_PATTERN.test(email)) {
    return `“${email}” is not an e-mail address.`;
  }
  if (unit.length > maxUnitLength) {
    return `The unit “${unit}” is longer than ${maxUnitLength} characters.`;
  }
  return null;
}

/** Returns the row, or the reason that `cells` is not one. */
function parseRow(
  cells: string[],
  header: RosterHeader,
  resolveTower: TowerResolver,
): RosterRow | string {
  if (cells.slice(header.titles.length).some(cell => cell.trim() !== '')) {
    return 'This row has more columns than the header.';
  }
  const row = readRowFields(cells, header);
  const problem = findRowProblem(row);
  if (problem) {
    return problem;
  }
  const towerName = resolveTower(row.towerName);
  return towerName ? { ...row, towerName } : `“${row.towerName}” is not one of your towers.`;
}

function parseRows(
  records: CsvRecord[],
  header: RosterHeader,
  resolveTower: TowerResolver,
): ParsedRoster {
  const roster: ParsedRoster = { rows: [], errors: [] };
  const linesByKey = new Map<string, number>();
  for (const { line, cells } of records) {
    const row = parseRow(cells, header, resolveTower);
    if (typeof row === 'string') {
      roster.errors.push({ line, message: row });
      continue;
    }
    const key = `${row.email} ${getResidenceKey({ towerId: row.towerName, unit: row.unit })}`;
    const firstLine = linesByKey.get(key);
    if (firstLine) {
      roster.errors.push({ line, message: `Same e-mail and unit as line ${firstLine}.` });
    } else {
      linesByKey.set(key, line);
      roster.rows.push(row);
    }
  }
  return roster;
}

function refuseFile(line: number, message: string): ParsedRoster {
  return { rows: [], errors: [{ line, message }] };
}

/**
 * Given `towerNames`, each row's tower is resolved to one of them, and an unknown one is an error.
 * A fault of the whole file yields no rows and one error.
 */
export function parseRoster(text: string, towerNames?: string[]): ParsedRoster {
  const { maxRowCount } = ROSTER_LIMITS;
  const csv = text.replace(/\r\n?/g, '\n');
  const found = findHeader(csv);
  if (!found) {
    return refuseFile(1, 'This file is empty.');
  }
  const { delimiter, header, line: headerLine } = found;
  const headerProblem = findHeaderProblem(header);
  if (headerProblem) {
    return refuseFile(headerLine, headerProblem);
  }

  const records = readRecords(csv, delimiter, HEADER_SEARCH_ROW_COUNT + maxRowCount + 1).filter(
    record => record.line > headerLine,
  );
  const excessRecord = records[maxRowCount];
  if (excessRecord) {
    const limit = maxRowCount.toLocaleString('en-US');
    return refuseFile(excessRecord.line, `A roster can have up to ${limit} rows.`);
  }
  // An unbalanced quote absorbs the rows after it, which the import would then delete.
  const brokenRecord = records.find(record => record.hasInvalidQuotes);
  if (brokenRecord) {
    return refuseFile(brokenRecord.line, 'A quotation mark is out of place or never closed.');
  }
  if (records.length === 0) {
    return refuseFile(headerLine, 'There are no residents under the header.');
  }
  return parseRows(records, header, towerNames ? createTowerResolver(towerNames) : name => name);
}

export async function readRosterText(file: PickedFile): Promise<string> {
  if (file.byteCount > ROSTER_LIMITS.maxByteCount) {
    throw new AppError(
      'invalid-argument',
      `Roster file is too large: byteCount=${file.byteCount}`,
      'This file is larger than 10 MB. Keep only the name, e-mail, tower and unit columns.',
    );
  }
  const bytes = await file.readBytes();
  try {
    // On the phone, Expo installs this global. It honors `fatal` and drops a BOM.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError(
      'invalid-argument',
      `Roster file is not UTF-8: byteCount=${file.byteCount}, cause=${String(error)}`,
      "This file isn't saved as UTF-8 text, so names could be garbled. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets, choose Download, then CSV.",
    );
  }
}
