import fc from 'fast-check';
import Papa from 'papaparse';
import {
  parseRoster,
  readRosterText,
  ROSTER_LIMITS,
  rosterEntryInputSchema,
} from '../../src/domain/roster';

const TOWER_NAMES = ['Tower A', 'Tower B'];
const HEADER = 'Name,E-mail,Tower,Unit';
const LINE = 'Renée Dubois,renee@example.com,Tower B,0012';
const ROW = {
  displayName: 'Renée Dubois',
  email: 'renee@example.com',
  towerName: 'Tower B',
  unit: '0012',
};

function parseLines(...lines) {
  return parseRoster(lines.join('\n'), TOWER_NAMES);
}

function buildLines(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `N,n@example.com,A,${index}`).join('\n');
}

function createFile(bytes, byteCount = bytes.length) {
  return { name: 'roster.csv', byteCount, readBytes: jest.fn(async () => bytes) };
}

describe('parseRoster', () => {
  it.each([
    ['commas', `${HEADER}\n${LINE}`],
    ['semicolons', `${HEADER}\n${LINE}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${LINE}`.replaceAll(',', '\t')],
    ['a BOM', `\ufeff${HEADER}\n${LINE}`],
    ['CRLF line endings', `${HEADER}\r\n${LINE}\r\n`],
    ['CR line endings', `${HEADER}\r${LINE}\r`],
    ['blank rows', `\n${HEADER}\n\n,,,\n${LINE}\n ,,,\n`],
    ['a title row', `Residents, January\n${`${HEADER}\n${LINE}`.replaceAll(',', ';')}`],
    ['a title that names a column', `Name,Harbor View\n${HEADER}\n${LINE}`],
    ['reordered columns', 'UNIT,tower,eMail,NAME\n0012,Tower B,renee@example.com,Renée Dubois'],
    ['other column titles', `Resident Name,Email Address,Building,Apt. No.\n${LINE}`],
    ['extra columns', `Id,${HEADER},Notes\n7,${LINE},"Pets; a cat, a dog"`],
    ['two name columns', `First name,Last ${HEADER}\n${LINE.replace(' ', ',')}`],
    ['a bare tower letter', `${HEADER}\n${LINE.replace('Tower B', 'b')}`],
    ['padded cells', `${HEADER}\n${LINE.replaceAll(',', ' ,\u00a0')}`],
    ['NUL padding', `${HEADER}\n${LINE.replaceAll(',', '\0,')}`],
    ['a capitalized e-mail', `${HEADER}\n${LINE.replace('renee@', 'Renee@')}`],
    ['decomposed accents', `${HEADER}\n${LINE.normalize('NFD')}`],
    ['a unit written as a formula', `${HEADER}\n${LINE.replace('0012', '="0012"')}`],
  ])('reads a file with %s', (_description, text) => {
    expect(parseRoster(text, TOWER_NAMES)).toEqual({ rows: [ROW], errors: [] });
  });

  it.each([
    [',sam@example.com,A,1', 'The name is missing.'],
    ['Sam,,A,1', 'The e-mail is missing.'],
    ['Sam,sam@example.com,,1', 'The tower is missing.'],
    ['Sam,sam@example.com,A', 'The unit is missing.'],
    ['Sam,sam at example.com,A,1', '“sam at example.com” is not an e-mail address.'],
    ['Sam,sam@example.com,Q,1', '“Q” is not one of your towers.'],
    ['Sam,sam@example.com,A,12345678901', 'The unit “12345678901” is longer than 10 characters.'],
    ['Ortiz,Sam,sam@example.com,A,1', 'This row has more columns than the header.'],
    [LINE, 'Same e-mail and unit as line 2.'],
  ])('lists the row "%s" with its line and cause', (line, message) => {
    expect(parseLines(HEADER, LINE, line)).toEqual({ rows: [ROW], errors: [{ line: 3, message }] });
  });

  it('counts title, blank and multi-line rows in a line number', () => {
    const { errors } = parseLines('Title', '', `${HEADER},Notes`, `${LINE},"a\nb"`, 'Sam');

    expect(errors).toMatchObject([{ line: 6 }]);
  });

  it('keeps one e-mail that is listed for two units', () => {
    expect(parseLines(HEADER, LINE, LINE.replace('0012', '12')).rows).toHaveLength(2);
  });

  it('does not guess between two towers with one short name', () => {
    const text = `${HEADER}\nSam,sam@example.com,A,1`;

    expect(parseRoster(text, ['Tower A', 'Block A']).rows).toEqual([]);
  });

  it.each([
    ['no content', '', /empty/],
    ['no header', LINE, /Add a header row/],
    ['a missing column', 'Name,E-mail,Tower', /no Unit column/],
    ['a repeated column', `${HEADER},Email\n${LINE},a@example.com`, /Two columns/],
    ['only a header', HEADER, /no residents/],
    ['an unclosed quote', `${HEADER}\n${LINE}\n"Sam,sam@example.com,A,1\n${LINE}`, /quotation/],
  ])('refuses a file with %s', (_description, text, pattern) => {
    expect(parseLines(text)).toMatchObject({
      rows: [],
      errors: [{ message: expect.stringMatching(pattern) }],
    });
  });

  it('accepts the maximum row count', () => {
    const { rows } = parseLines(HEADER, buildLines(ROSTER_LIMITS.maxRowCount));

    expect(rows).toHaveLength(ROSTER_LIMITS.maxRowCount);
  });

  it('refuses one row over the maximum', () => {
    expect(parseLines(HEADER, buildLines(ROSTER_LIMITS.maxRowCount + 1))).toMatchObject({
      rows: [],
      errors: [{ message: 'A roster can have up to 50,000 rows.' }],
    });
  });

  it('reads back any name and unit that a spreadsheet writes', () => {
    const name = fc.stringMatching(/^[A-Zé李][a-zñ,;"']{0,20}$/);
    const unit = fc.stringMatching(/^[0-9]{1,6}[A-Z]?$/);
    const delimiter = fc.constantFrom(',', ';', '\t');
    const property = fc.property(name, unit, delimiter, (displayName, unitText, separator) => {
      const row = { ...ROW, displayName, unit: unitText };
      const text = Papa.unparse([HEADER.split(','), Object.values(row)], { delimiter: separator });

      expect(parseRoster(text, TOWER_NAMES)).toEqual({ rows: [row], errors: [] });
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns only rows that the server accepts', () => {
    const text = fc.string({ unit: 'binary', maxLength: 12 });
    const property = fc.property(text, text, text, (name, mailbox, unit) => {
      const line = Papa.unparse([[name, `${mailbox}@example.com`, 'A', unit]]);

      for (const row of parseLines(HEADER, line).rows) {
        expect(rosterEntryInputSchema.isValidSync({ ...row, towerId: 'a' })).toBe(true);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('readRosterText', () => {
  it('decodes UTF-8 and drops the BOM', async () => {
    expect(await readRosterText(createFile(Buffer.from(`\ufeff${LINE}`)))).toBe(LINE);
  });

  it.each([
    ['Latin-1', Buffer.from(LINE, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${LINE}`, 'utf16le')],
  ])('refuses %s, and says how to save the file', async (_encoding, bytes) => {
    await expect(readRosterText(createFile(bytes))).rejects.toMatchObject({
      userMessage: expect.stringContaining('CSV UTF-8'),
    });
  });

  it('refuses an oversized file without reading it', async () => {
    const file = createFile(Buffer.from(LINE), ROSTER_LIMITS.maxByteCount + 1);

    await expect(readRosterText(file)).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe("the phone's TextDecoder", () => {
  const { TextDecoder: ExpoTextDecoder } = require('expo/src/winter/TextDecoder');

  beforeEach(() => {
    jest
      .spyOn(globalThis, 'TextDecoder')
      .mockImplementation((...args) => new ExpoTextDecoder(...args));
  });
  afterEach(() => jest.restoreAllMocks());

  it('decodes UTF-8 and drops the BOM', async () => {
    expect(await readRosterText(createFile(Buffer.from(`\ufeff${LINE}`)))).toBe(LINE);
  });

  it('refuses Latin-1', async () => {
    await expect(readRosterText(createFile(Buffer.from(LINE, 'latin1')))).rejects.toThrow('UTF-8');
  });
});
