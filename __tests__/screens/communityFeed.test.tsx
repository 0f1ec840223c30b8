import { fireEvent } from '@testing-library/react-native/pure';
import { RefreshControl } from 'react-native';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { getPostCollapseKey } from '../../src/domain/post';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { seedBlock, seedComplex, seedManager, seedResident } from '../support/builders';
import { buildResolvedText, seedPost } from '../support/community';
import { startFaultProxy } from '../support/faultProxy';
import { launchFeed } from '../support/launchFeed';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let complex;
let resident;
let neighbor;

beforeEach(async () => {
  complex = await seedComplex();
  resident = await seedResident(complex, { displayName: 'Ana Silva' });
  neighbor = await seedResident(complex, { displayName: 'Li Wei', phone: '+12025550143' });
});
afterEach(() => jest.restoreAllMocks());

describe('a post that arrives while the feed is open', () => {
  let app;

  beforeEach(async () => {
    await seedPost(neighbor, { text: 'Earlier post' });
    app = await launchFeed(resident);
    await app.findByText('Earlier post');
    await seedPost(neighbor, { text: 'Later post' });
    await app.findByRole('button', { name: '1 new post' });
  });

  it('is not inserted', () => {
    expect(app.queryByText('Later post')).toBeNull();
  });

  it('appears when the pill is pressed', async () => {
    await app.press('1 new post');

    expect(await app.findByText('Later post')).toBeOnTheScreen();
  });

  it('appears after a pull to refresh', async () => {
    fireEvent(app.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await app.findByText('Later post')).toBeOnTheScreen();
  });

  it("appears with the member's own new post", async () => {
    await seedPost(resident);

    expect(await app.findByText('Later post')).toBeOnTheScreen();
  });
});

it('defers a post that was missed while offline', async () => {
  await seedPost(neighbor);
  const proxy = await startFaultProxy();
  const app = await launchFeed(resident, { ports: proxy.ports });
  await app.findByText('Test post');
  proxy.cutConnection();
  app.device.network.setConnected(false);
  await seedPost(neighbor);

  proxy.restoreConnection();
  app.device.network.setConnected(true);

  expect(await app.findByRole('button', { name: '1 new post' })).toBeOnTheScreen();
});

describe('the banner for a new post', () => {
  let app;
  let pushGateway;

  beforeEach(async () => {
    pushGateway = new FakePushGateway();
    app = await launchFeed(resident, { pushGateway });
    await app.press('Events', 'radio');
    await app.findByText('Nothing in Events yet');
    await waitUntil(() => pushGateway.receiveListeners.size > 0);
  });

  function emitPostPush(category) {
    const target = { targetType: 'post', targetId: category };
    const content = { title: category, text: '', isUrgent: false };
    pushGateway.emitPush({
      ...target,
      ...content,
      id: category,
      collapseKey: getPostCollapseKey(category),
    });
  }

  it('is muted only for the category on screen', async () => {
    emitPostPush('safety');
    // An unmuted push would replace the one before it.
    emitPostPush('events');

    expect(await app.findByRole('button', { name: 'New notification: safety' })).toBeOnTheScreen();
  });

  it('is shown on another tab', async () => {
    await app.press('Announcements', 'tab');
    await app.findByRole('tab', { name: 'Announcements', selected: true });

    await waitUntil(() => {
      emitPostPush('events');
      return app.queryByRole('button', { name: 'New notification: events' });
    });
  });
});

it("omits a blocked neighbor's posts", async () => {
  await seedPost(neighbor);
  const app = await launchFeed(resident);
  await app.findByText('Test post');

  await seedBlock(resident, neighbor);

  expect(await app.findByText('No posts yet')).toBeOnTheScreen();
});

it('marks a hidden post "Under review" for its author', async () => {
  await seedPost(resident, { hidden: true });

  const app = await launchFeed(resident);

  expect(await app.findByText(/^Under review/)).toBeOnTheScreen();
});

it('gives the staff badge to a manager, and not to a name that imitates it', async () => {
  await seedPost(await seedManager(complex));
  await seedPost(await seedResident(complex, { displayName: 'Office ✔ Staff' }));
  const app = await launchFeed(resident);

  await app.findByText('Test Manager');
  await app.findByText('Office ✔ Staff');

  expect(app.getAllByText('Staff')).toHaveLength(1);
});

describe('a mention', () => {
  it("shows the resident's current name", async () => {
    await seedPost(resident, buildResolvedText('Hi @Lee', { ...neighbor, displayName: 'Lee' }));

    const app = await launchFeed(resident);

    expect(await app.findByText('Hi @Li Wei')).toBeOnTheScreen();
  });

  it('reads "Former resident" once they have left', async () => {
    const formerResident = await seedResident(complex, {
      displayName: 'Tom Becker',
      status: 'removed',
    });
    await seedPost(resident, buildResolvedText('Hi @Tom Becker', formerResident));

    const app = await launchFeed(resident);

    expect(await app.findByText('Hi @Former resident')).toBeOnTheScreen();
  });
});

describe('the resident card', () => {
  async function openCard() {
    await seedPost(resident, buildResolvedText('Hi @Li Wei', neighbor));
    const app = await launchFeed(resident);
    await app.press('@Li Wei', 'link');
    await app.findByText('Phone number not shared');
    return app;
  }

  it('shows neither the unit nor an unshared phone', async () => {
    const app = await openCard();

    expect(app.queryByText(/101|555/)).toBeNull();
  });

  it('shows the phone once it is shared', async () => {
    const app = await openCard();

    await firestore.doc(`users/${neighbor.userId}`).update({ showPhone: true });

    expect(await app.findByText('(202) 555-0143')).toBeOnTheScreen();
  });
});

describe('a phone that is three days slow, with a post from 25 hours ago', () => {
  const getRealNow = Date.now;
  let app;

  beforeEach(async () => {
    await seedPost(resident, { createdAt: new Date(Date.now() - 25 * HOUR_MS) });
    jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() - 3 * DAY_MS);
    app = await launchFeed(resident);
  });

  it("shows the post's age by server time", async () => {
    const byline = { name: /^Ana Silva · Tower A · (Yesterday|\w{3} \d)/ };

    expect(await app.findByRole('button', byline)).toBeOnTheScreen();
  });

  it('ends the edit window by server time', async () => {
    await waitUntil(() => app.client.clock.getNow() > getRealNow() - HOUR_MS);

    await app.press("Options for Ana Silva's post");
    await app.findByRole('button', { name: 'Delete post' });

    expect(app.queryByText('Edit post')).toBeNull();
  });
});
