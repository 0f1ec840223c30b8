import fc from 'fast-check';
import Papa from 'papaparse';
import { buildRequestCsv } from '../../src/domain/requestCsv';

const SEED = 5;

const CONTEXT = {
  timezone: 'America/New_York',
  areas: [{ id: 'pool', name: 'Pool' }],
  towers: [{ id: 'a', name: 'Tower A' }],
};

const REQUEST = {
  title: 'Cold water',
  description: 'Since Monday',
  areaId: 'pool',
  towerId: 'a',
  unit: '902',
  priority: 'high',
  status: 'in_progress',
  createdAt: Date.parse('2027-02-01T03:00Z'),
  acknowledgedAt: Date.parse('2027-02-01T04:30Z'),
  resolvedAt: null,
};

function exportRow(overrides) {
  const csv = buildRequestCsv([{ ...REQUEST, ...overrides }], CONTEXT);
  return Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0];
}

it("writes names, labels and times in the complex's time zone", () => {
  expect(exportRow()).toEqual({
    Title: 'Cold water',
    Area: 'Pool',
    Tower: 'Tower A',
    Priority: 'High',
    Status: 'In progress',
    Opened: '2027-01-31 22:00',
    Acknowledged: '2027-01-31 23:30',
    Resolved: '',
    'Hours to acknowledge': '1.5',
    'Hours to resolve': '',
    Description: 'Since Monday',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'keeps the title %j as text',
  title => {
    expect(exportRow({ title }).Title).toBe(`'${title}`);
  },
);

it('preserves quotes, commas, line breaks and emoji', () => {
  const text = fc.string({ unit: fc.constantFrom('"', ',', '\n', '\r', ' ', 'é', '🙂', '=') });

  const property = fc.property(text, suffix => {
    expect(exportRow({ description: `a${suffix}` }).Description).toBe(`a${suffix}`);
  });

  fc.assert(property, { seed: SEED });
});

it('starts with a byte order mark', () => {
  expect(buildRequestCsv([], CONTEXT)[0]).toBe('\uFEFF');
});
