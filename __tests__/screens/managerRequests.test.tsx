import { fireEvent } from '@testing-library/react-native/pure';
import { disableNetwork } from 'firebase/firestore';
import { BackHandler, Platform } from 'react-native';
import { buildInsightDocuments } from '../../dev/seed/requestInsights';
import { addMonths, formatMonth, getCalendarMonth } from '../../src/domain/calendarMonth';
import { seedArea, seedComplex, seedManager, seedResident } from '../support/builders';
import { findDocuments, writeDocument } from '../support/documents';
import { launchMaintenance, openRequest } from '../support/launchMaintenance';
import { seedKnownIssue, seedNeighborRequest, seedRequest } from '../support/maintenance';
import { waitUntil } from '../support/waitUntil';

let complex;
let manager;

beforeEach(async () => {
  complex = await seedComplex({ timezone: 'UTC' });
  manager = await seedManager(complex);
});

async function chooseFilter(app, chipLabel, optionLabel) {
  await app.press(chipLabel);
  await app.press(optionLabel, 'radio');
}

/** FlashList renders recycled cells in any order, and gives each its `index`. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

describe('the list', () => {
  it("shows the resident's unit and contact", async () => {
    await seedRequest(await seedResident(complex, { unit: '902', phone: '+12025550143' }));

    const app = await launchMaintenance(manager);

    expect(await app.findByText('Tower A · Unit 902 · (202) 555-0143')).toBeOnTheScreen();
  });

  it('keeps the request of a deleted account', async () => {
    await seedNeighborRequest(complex);

    const app = await launchMaintenance(manager);

    expect(await app.findByText('Former resident')).toBeOnTheScreen();
  });

  it('combines the status, tower and area filters', async () => {
    const areaId = (await seedArea(complex)).id;
    const match = { status: 'acknowledged', towerId: complex.towerB, areaId };
    await seedNeighborRequest(complex, { ...match, title: 'Match' });
    for (const change of [
      { status: 'submitted' },
      { towerId: complex.towerA },
      { areaId: 'gym' },
    ]) {
      await seedNeighborRequest(complex, { ...match, ...change, title: 'Mismatch' });
    }
    const app = await launchMaintenance(manager);

    await chooseFilter(app, 'Open', 'Acknowledged');
    await chooseFilter(app, 'All towers', 'Tower B');
    await chooseFilter(app, 'All areas', 'Pool');

    await app.waitForAbsence('Mismatch');
    expect(await app.findByText('Match')).toBeOnTheScreen();
  });
});

describe('a request that is still broken', () => {
  const STILL_BROKEN = { title: 'Dryer', status: 'resolved', isStillBroken: true };

  it('precedes newer requests under Open', async () => {
    await seedNeighborRequest(complex, STILL_BROKEN);
    await seedNeighborRequest(complex, { title: 'Heater' });

    const app = await launchMaintenance(manager);

    await Promise.all([app.findByText('Dryer'), app.findByText('Heater')]);
    expect(getRowIndex(app.getByText('Dryer'))).toBeLessThan(getRowIndex(app.getByText('Heater')));
  });

  it('follows the tower and area filters', async () => {
    const areaId = (await seedArea(complex)).id;
    const match = { ...STILL_BROKEN, towerId: complex.towerB, areaId };
    await seedNeighborRequest(complex, match);
    await seedNeighborRequest(complex, { ...match, title: 'Mismatch', areaId: 'gym' });
    const app = await launchMaintenance(manager);

    await chooseFilter(app, 'All towers', 'Tower B');
    await app.findByText('Mismatch');
    await chooseFilter(app, 'All areas', 'Pool');

    await app.waitForAbsence('Mismatch');
    expect(await app.findByText('Dryer')).toBeOnTheScreen();
  });

  it('leaves Open when it is closed', async () => {
    const app = await openRequest(manager, await seedNeighborRequest(complex, STILL_BROKEN));

    await app.press('Mark closed');
    await app.press('Update status');
    await app.waitForAbsence('Update status');
    await app.press('Back');

    expect(await app.findByText('No open requests')).toBeOnTheScreen();
  });

  it("stays in its resident's Open list", async () => {
    const resident = await seedResident(complex);
    await seedRequest(resident, STILL_BROKEN);

    const app = await launchMaintenance(resident);

    expect(await app.findByText('Still broken')).toBeOnTheScreen();
  });
});

it('has no floating button over "Try again"', async () => {
  const app = await launchMaintenance(manager);
  await app.findByText('No open requests');
  await disableNetwork(app.client.firestore);
  app.device.network.setConnected(false);

  await chooseFilter(app, 'Open', 'Closed');

  await app.findByText('Try again');
  expect(app.queryByText('New request')).toBeNull();
});

describe('a selection', () => {
  beforeEach(() =>
    Promise.all([
      seedNeighborRequest(complex, { title: 'Elevator' }),
      seedNeighborRequest(complex, { title: 'Elevator' }),
      seedNeighborRequest(complex, { title: 'Heater', status: 'in_progress' }),
    ]),
  );
  afterEach(() => jest.restoreAllMocks());

  async function selectOneElevator() {
    const app = await launchMaintenance(manager);
    await app.press('Select');
    fireEvent.press((await app.findAllByRole('checkbox', { name: /^Elevator/ }))[0]);
    await app.findByText('1 selected');
    return app;
  }

  it('excludes requests with another status', async () => {
    const app = await selectOneElevator();

    expect(app.getByRole('checkbox', { name: /^Heater/ })).toBeDisabled();
  });

  it("ends with Android's back button, which then does not leave the tab", async () => {
    const app = await launchMaintenance(manager);
    await app.findByText('Heater');
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.press('Select');
    await app.findByText('0 selected');
    const [, onBackPress] = await waitUntil(() => addListener.mock.lastCall);

    const isHandled = onBackPress();

    await app.waitForAbsence('0 selected');
    expect(isHandled).toBe(true);
  });

  it('moves together with one comment', async () => {
    const app = await selectOneElevator();

    await app.press('Select all');
    await app.press('Acknowledge');
    await app.fill('Comment', 'On our way');
    await app.press('Update status');

    await app.findByText('2 requests updated');
    const filters = { complexId: complex.complexId, text: 'On our way' };
    expect(await findDocuments('requestEvents', filters)).toHaveLength(2);
  });
});

it('assigns a request to a colleague', async () => {
  await seedManager(complex, { displayName: 'Marcus' });
  const app = await openRequest(manager, await seedNeighborRequest(complex));

  await app.press('Assign to a colleague');
  await app.press('Marcus', 'radio');

  expect(await app.findByText('Assigned to Marcus')).toBeOnTheScreen();
});

it('stops sharing a known issue', async () => {
  const request = await seedNeighborRequest(complex);
  await seedKnownIssue(request);
  const app = await openRequest(manager, request);

  await app.press(/^Test issue · Known issue/);
  await app.press('Stop sharing');
  await app.findByText('Stop sharing this issue?');
  await app.press('Stop sharing');

  expect(await app.findByText('So that nobody reports it twice')).toBeOnTheScreen();
});

describe('Insights', () => {
  const currentMonth = getCalendarMonth(Date.now(), 'UTC');

  async function openInsights() {
    const app = await launchMaintenance(manager);
    await app.press('Insights');
    return app;
  }

  it('has a prompt before the first request', async () => {
    const app = await openInsights();

    expect(await app.findByText('No figures yet')).toBeOnTheScreen();
  });

  it("exports only the month's requests through the share sheet", async () => {
    const monthStart = Date.parse(`${currentMonth}-01`);
    await seedNeighborRequest(complex, { title: '=1+1', createdAt: new Date(monthStart) });
    await seedNeighborRequest(complex, { title: 'Earlier', createdAt: new Date(monthStart - 1) });
    const app = await openInsights();
    await app.findByRole('radio', { name: 'Backlog: 2' });

    await app.press(/^Export/);

    const [fileName, csv] = await waitUntil(() => app.device.files.shareCsvFile.mock.calls[0]);
    expect(fileName).toBe(`maintenance-${currentMonth}.csv`);
    expect(csv.split('\r\n').slice(1)).toEqual([expect.stringMatching(/^"'=1\+1",/)]);
  });

  it('loads a month before the charted six', async () => {
    const months = Array.from({ length: 8 }, (_, index) => addMonths(currentMonth, -index));
    const requests = months.map(month => ({
      id: `${complex.complexId}${month}`,
      areaId: 'pool',
      createdAt: Date.parse(`${month}-15`),
    }));
    const documents = buildInsightDocuments(requests, { ...complex, timezone: 'UTC' });
    await Promise.all(Object.entries(documents).map(([path, data]) => writeDocument(path, data)));
    const app = await openInsights();

    await app.press(`${formatMonth(months[5])}: 1`, 'radio');
    await app.press('Previous month');

    expect(await app.findByRole('radio', { name: 'Backlog: 2' })).toBeOnTheScreen();
  });
});
