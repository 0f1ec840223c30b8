import { fireEvent, waitFor } from '@testing-library/react-native/pure';
import { createId } from '../../src/domain/ids';
import { OFFLINE_MESSAGE } from '../../src/presentation/errorMessages';
import { seedAnnouncement } from '../support/builders';
import { findDocuments } from '../support/documents';
import { startFaultProxy } from '../support/faultProxy';
import { launchApp } from '../support/launchApp';
import { setAppState } from '../support/nativeModules';
import { READ_FLOWS, WRITE_FLOWS } from '../support/offlineFlows';
import { seedPopulatedComplex } from '../support/populatedComplex';
import { waitForTriggers } from '../support/waitForTriggers';
import { waitUntil } from '../support/waitUntil';

const OFFLINE_BAR = /^Offline/;

let complex;
let proxy;

beforeEach(async () => {
  complex = await seedPopulatedComplex();
  proxy = await startFaultProxy();
});

async function launchThroughProxy() {
  const app = await launchApp(complex.resident, { ports: proxy.ports });
  await app.findByText('Window cleaning');
  return app;
}

function setAirplaneMode(app, isOn) {
  (isOn ? proxy.cutConnection : proxy.restoreConnection)();
  app.device.network.setConnected(!isOn);
}

describe('check 11: offline', () => {
  it.each(READ_FLOWS)(
    'shows %s from the cache after a restart',
    async (_name, openScreen, text) => {
      const app = await launchThroughProxy();
      await openScreen(app);
      await app.findByText(text);
      await app.waitForAbsence(/^Neighbor/);

      setAirplaneMode(app, true);
      const restarted = await app.restart();
      await openScreen(restarted);

      expect(await restarted.findByText(text)).toBeOnTheScreen();
      expect(restarted.getByText(OFFLINE_BAR)).toBeOnTheScreen();
    },
  );

  it('stays on Home after Firestore has stopped trying to connect', async () => {
    const app = await launchThroughProxy();
    proxy.cutConnection();

    const restarted = await app.restart();
    await restarted.findByText(OFFLINE_BAR);

    expect(restarted.getByText('Window cleaning')).toBeOnTheScreen();
  });

  it('does not report missing areas when they are only not cached', async () => {
    const app = await launchThroughProxy();
    await app.press('Maintenance', 'tab');
    await app.findByText('Cold pool');
    setAirplaneMode(app, true);
    const { storedEntries } = app.device;
    const areaKeys = [...storedEntries.keys()].filter(key => key.includes('areas?'));
    areaKeys.forEach(key => storedEntries.delete(key));

    const restarted = await app.restart();
    await restarted.press('Maintenance', 'tab');
    await restarted.press('New request');

    expect(await restarted.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});

describe('a slow database', () => {
  it('does not delay the launch to Home', async () => {
    const app = await launchThroughProxy();
    proxy.delayResponses();

    const restarted = await app.restart();

    expect(await restarted.findByText('Window cleaning')).toBeOnTheScreen();
  });

  it('shows the Offline bar until it answers', async () => {
    const app = await launchThroughProxy();
    proxy.delayResponses();

    await app.press('Community', 'tab');
    await app.findByText(OFFLINE_BAR);
    proxy.restoreConnection();

    expect(await app.findByText('Piano tuner?')).toBeOnTheScreen();
    await app.waitForAbsence(OFFLINE_BAR);
  });
});

describe('catching up', () => {
  it.each([
    [
      'airplane mode ends',
      app => app.device.network.setConnected(false),
      app => app.device.network.setConnected(true),
    ],
    [
      'the app returns from the background',
      () => setAppState('background'),
      () => setAppState('active'),
    ],
    ['the server is reachable again', () => {}, () => {}],
  ])(
    'shows each missed announcement once when %s',
    async (_description, startOutage, endOutage) => {
      const app = await launchThroughProxy();
      proxy.cutConnection();
      startOutage(app);
      await seedAnnouncement(complex.manager, { title: 'Missed 1' });
      await seedAnnouncement(complex.manager, { title: 'Missed 2' });

      proxy.restoreConnection();
      endOutage(app);

      await waitFor(() => expect(app.getAllByRole('button', { name: /^Unread/ })).toHaveLength(3));
    },
  );
});

describe.each(WRITE_FLOWS)('sending $name', flow => {
  const { author = 'resident', recipient, textPrefix = '', submitLabel } = flow;
  let app;
  let marker;
  let initialNotificationCount;

  const getText = () => textPrefix + marker;
  const findSentDocuments = () => findDocuments(flow.collectionName, { [flow.field]: getText() });
  const isFormFilled = () => app.queryByDisplayValue(getText()) !== null;

  beforeEach(async () => {
    marker = createId();
    await flow.seedTarget?.(complex);
    initialNotificationCount = await countNotifications();
    app = await launchApp(complex[author], { ports: proxy.ports });
    await flow.openForm(app);
    await flow.fillOtherFields?.(app);
    await app.fill(flow.inputLabel, getText());
  });

  async function commitWithoutAcknowledgement() {
    proxy.delayResponsesAfter(marker);
    await app.press(submitLabel);
    await waitUntil(async () => (await findSentDocuments()).length > 0);
    proxy.cutConnection();
    proxy.restoreConnection();
  }

  /** Synchronous, because a listener that sees the commit can close the form at any time. */
  function resubmitIfFailed() {
    const button = app.queryByRole('button', { name: submitLabel, disabled: false });
    if (!button || !app.queryByRole('alert')) {
      return false;
    }
    fireEvent.press(button);
    return true;
  }

  async function countNotifications() {
    const { userId } = complex[recipient ?? 'neighbor'];
    return (await findDocuments('notifications', { userId })).length;
  }

  async function expectOneEffect() {
    const expectedCount = initialNotificationCount + (recipient ? 1 : 0);
    await waitUntil(async () => !isFormFilled() && (await findSentDocuments()).length > 0);
    await waitUntil(async () => (await countNotifications()) >= expectedCount);
    await waitForTriggers();
    expect(await findSentDocuments()).toHaveLength(1);
    expect(await countNotifications()).toBe(expectedCount);
  }

  it('is blocked offline, and keeps the draft', async () => {
    setAirplaneMode(app, true);

    fireEvent.press(await app.findByRole('button', { name: submitLabel }));

    expect(await app.findAllByText(OFFLINE_MESSAGE)).toHaveLength(flow.mountedFormCount ?? 1);
    expect(app.getByDisplayValue(getText())).toBeOnTheScreen();
  });

  it('takes effect once after a double tap', async () => {
    const button = await app.findByRole('button', { name: submitLabel, disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);

    await expectOneEffect();
  });

  it('takes effect once after a lost acknowledgement', async () => {
    await commitWithoutAcknowledgement();

    // The outbox sends again by itself; a form shows the failure and waits for the user.
    await waitUntil(() => !isFormFilled() || resubmitIfFailed());

    await expectOneEffect();
  });

  it('takes effect once after a restart in the middle', async () => {
    await commitWithoutAcknowledgement();

    app = await app.restart();
    if (flow.findResult) {
      await flow.findResult(app, getText());
    } else if (flow.hasOutbox) {
      await flow.openForm(app);
      await waitUntil(() => !isQueued(app));
    } else {
      await flow.openForm(app);
      await app.findByDisplayValue(getText());
      await app.press(submitLabel);
    }

    await expectOneEffect();
  });

  function isQueued({ device }) {
    return [...device.storedEntries].some(
      ([key, json]) => key.endsWith(':outbox') && json.includes(marker),
    );
  }
});
