import { buildInsightDocuments } from '../../dev/seed/requestInsights';
import { getSummaryPath, syncInsights } from '../../functions/src/maintenance/syncInsights';
import { ALL_AREAS, getMonthInsights } from '../../src/domain/requestInsights';
import { seedComplex } from '../support/builders';
import { findDocuments, readDocument } from '../support/documents';
import { seedNeighborRequest } from '../support/maintenance';
import { createHandlerContext, firestore } from '../support/server';

const TIMEZONE = 'America/New_York';
const TIME_FIELDS = ['createdAt', 'acknowledgedAt', 'resolvedAt', 'cancelledAt'];

// Local times in 2027. From 19:00 on January 31, the UTC month is already February.
const FIXTURE = [
  // Area, opened, acknowledged, resolved, cancelled
  ['pool', '01-10T09:00', '01-10T09:30', '01-11T09:00'], // 30 min, 1440 min
  ['pool', '01-31T20:00', '01-31T21:00', '01-31T23:00'], // 60 min, 180 min
  ['gym', '01-31T23:30', '02-01T00:15', '02-01T09:30'], // 45 min, 600 min
  ['gym', '01-20T08:00', '01-20T12:00'], // 240 min
  ['gym', '01-31T22:00', null, null, '02-02T10:00'],
  ['pool', '02-01T00:00', '02-01T00:05'], // 5 min
];

// Worked out from the rows above, without the code under test.
const EXPECTED_FIGURES = [
  // Month, scope, opened, resolved, backlog, minutes to acknowledge, minutes to resolve
  ['2026-12', ALL_AREAS, 0, 0, 0, null, null],
  ['2027-01', ALL_AREAS, 5, 2, 3, 60, 810],
  ['2027-01', 'pool', 2, 2, 0, 45, 810],
  ['2027-01', 'gym', 3, 0, 3, 240, null],
  ['2027-02', ALL_AREAS, 1, 1, 2, 25, 600],
  ['2027-02', 'pool', 1, 0, 1, 5, null],
  ['2027-02', 'gym', 0, 1, 1, 45, 600],
  ['2027-03', ALL_AREAS, 0, 0, 2, null, null],
];

function parseLocalTime(text) {
  return text ? new Date(`2027-${text}-05:00`) : null;
}

function seedFixtureRow(complex, [areaId, ...times]) {
  const entries = TIME_FIELDS.map((name, index) => [name, parseLocalTime(times[index])]);
  return seedNeighborRequest(complex, { areaId, ...Object.fromEntries(entries) });
}

const deliverEvent = request => syncInsights(createHandlerContext(), request);

async function readInsights({ complexId }, month, scope = ALL_AREAS) {
  const summaries = await findDocuments('requestSummaries', { complexId });
  const backlog = await readDocument(`requestBacklogs/${complexId}`);
  return getMonthInsights({ summaries, backlog }, month, scope);
}

describe('a fixture that crosses a month boundary, delivered twice and in reverse', () => {
  let complex;
  let requests;
  beforeAll(async () => {
    complex = await seedComplex({ timezone: TIMEZONE });
    requests = await Promise.all(FIXTURE.map(row => seedFixtureRow(complex, row)));
    for (const request of [...requests, ...requests].reverse()) {
      await deliverEvent(request);
    }
  });

  it.each(EXPECTED_FIGURES)('has the figures of %s for %s', async (month, scope, ...expected) => {
    const insights = await readInsights(complex, month, scope);

    expect([
      insights.openedCount,
      insights.resolvedCount,
      insights.backlogCount,
      insights.medianMinutesToAcknowledge,
      insights.medianMinutesToResolve,
    ]).toEqual(expected);
  });

  it('has the documents that the bulk builder computes', async () => {
    const documents = buildInsightDocuments(requests, { ...complex, timezone: TIMEZONE });

    for (const [path, expected] of Object.entries(documents)) {
      expect((await firestore.doc(path).get()).data()).toEqual(expected);
    }
  });
});

describe('a request resolved in January', () => {
  let complex;
  let request;
  beforeEach(async () => {
    complex = await seedComplex({ timezone: TIMEZONE });
    request = await seedFixtureRow(complex, FIXTURE[0]);
    await deliverEvent(request);
  });

  async function reopenRequest(localTime, resolvedAt = null) {
    const reopening = {
      resolvedAt: parseLocalTime(FIXTURE[0][3]).getTime(),
      reopenedAt: parseLocalTime(localTime).getTime(),
    };
    const reference = firestore.doc(`maintenanceRequests/${request.id}`);
    await reference.update({ resolvedAt, reopenings: [reopening] });
    await deliverEvent(request);
  }

  it("returns to January's backlog when it is reopened in January", async () => {
    await reopenRequest('01-31T23:00');

    expect(await readInsights(complex, '2027-01')).toMatchObject({
      resolvedCount: 0,
      backlogCount: 1,
      medianMinutesToResolve: null,
    });
  });

  it('counts once when it is reopened and resolved again in January', async () => {
    await reopenRequest('01-12T09:00', parseLocalTime('01-13T09:00'));

    expect((await readInsights(complex, '2027-01')).resolvedCount).toBe(1);
  });

  it("leaves January's figures unchanged when it is reopened in February", async () => {
    const expected = await readInsights(complex, '2027-01');

    await reopenRequest('02-01T09:00');

    expect(await readInsights(complex, '2027-01')).toEqual(expected);
  });

  it("joins February's backlog when it is reopened in February", async () => {
    await reopenRequest('02-01T09:00');

    expect((await readInsights(complex, '2027-02')).backlogCount).toBe(1);
  });

  it('counts in February too when it is reopened and resolved again then', async () => {
    await reopenRequest('02-01T09:00', parseLocalTime('02-03T09:00'));

    expect(await readInsights(complex, '2027-02')).toMatchObject({
      resolvedCount: 1,
      backlogCount: 0,
    });
  });

  it('gets its summary on redelivery when only the tallies were written', async () => {
    await firestore.doc(getSummaryPath({ ...complex, month: '2027-01' })).delete();

    await deliverEvent(request);

    expect((await readInsights(complex, '2027-01')).resolvedCount).toBe(1);
  });
});

it('counts each of 30 simultaneous requests once', async () => {
  const complex = await seedComplex({ timezone: TIMEZONE });
  const row = ['elevator', '01-10T09:00'];
  const requests = await Promise.all(
    Array.from({ length: 30 }, () => seedFixtureRow(complex, row)),
  );

  await Promise.all(requests.map(deliverEvent));

  expect(await readInsights(complex, '2027-01')).toMatchObject({
    openedCount: 30,
    backlogCount: 30,
  });
});
