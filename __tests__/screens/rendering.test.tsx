import { fireEvent } from '@testing-library/react-native/pure';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { seedComplex, seedResident } from '../support/builders';
import { buildPost, seedPost, seedReply } from '../support/community';
import { launchFeed } from '../support/launchFeed';
import { firestore } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const mockRenderedTexts = new Set();
const mockOpenListeners = new Set();

// Every post row and reply row renders one ContentText.
jest.mock('../../src/presentation/screens/community/mentions/ContentText', () => {
  const { ContentText } = jest.requireActual(
    '../../src/presentation/screens/community/mentions/ContentText',
  );
  return {
    ContentText: props => {
      mockRenderedTexts.add(props.content.text);
      return <ContentText {...props} />;
    },
  };
});

jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return {
    ...sdk,
    onSnapshot: (target, ...parameters) => {
      const listener = { target };
      const unsubscribe = sdk.onSnapshot(target, ...parameters);
      mockOpenListeners.add(listener);
      return () => {
        mockOpenListeners.delete(listener);
        unsubscribe();
      };
    },
  };
});

let resident;

beforeEach(async () => {
  resident = await seedResident(await seedComplex());
});

/** "Post 0" is the newest. */
async function seedPosts(count) {
  const batch = firestore.batch();
  for (let index = 0; index < count; index += 1) {
    const fields = { text: `Post ${index}`, createdAt: new Date(Date.now() - (index + 1) * 1000) };
    batch.set(firestore.collection('posts').doc(), buildPost(resident, fields));
  }
  await batch.commit();
}

async function openThread(app) {
  await app.press(/^Open Test Resident's post/);
  await app.findByText('First reply');
}

async function launchFeedWithThread() {
  await seedReply(resident, await seedPost(resident), { text: 'First reply' });
  // The real gateway opens its listener after a round trip, which can be while the thread opens.
  const app = await launchFeed(resident, { pushGateway: new FakePushGateway() });
  await app.findByText('Test post');
  return app;
}

/** Scrolls down by half a screen at a time, until the post `text` is mounted. */
async function scrollToPost(app, text) {
  const layoutMeasurement = { width: 400, height: 900 };
  let y = 0;
  await waitUntil(() => {
    const [row] = app.getAllByText(/^Post \d+$/);
    y += 450;
    const contentSize = { width: 400, height: y + 900 };
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement };
    fireEvent.scroll(row, { nativeEvent });
    return app.queryByText(text);
  });
}

it('renders only the row of a new post', async () => {
  await seedPosts(3);
  const app = await launchFeed(resident);
  await app.findByText('Post 2');
  // Its arrival proves that the launch has finished rendering.
  await seedPost(resident, { text: 'Earlier post' });
  await app.findByText('Earlier post');
  mockRenderedTexts.clear();

  await seedPost(resident, { text: 'Newest post' });

  await app.findByText('Newest post');
  expect([...mockRenderedTexts]).toEqual(['Newest post']);
});

it('renders no reply for a keystroke in the reply composer', async () => {
  const app = await launchFeedWithThread();
  await openThread(app);
  mockRenderedTexts.clear();

  await app.fill('Write a reply', 'H');

  await app.findByDisplayValue('H');
  expect(mockRenderedTexts).not.toContain('First reply');
});

it('mounts a bounded number of rows while several pages are scrolled', async () => {
  await seedPosts(100);
  const app = await launchFeed(resident);
  await app.findByText('Post 0');

  await scrollToPost(app, 'Post 99');

  expect(app.getAllByText(/^Post \d+$/).length).toBeLessThanOrEqual(40);
});

it("closes a thread's listeners with the thread", async () => {
  const app = await launchFeedWithThread();
  const feedListeners = new Set(mockOpenListeners);
  await openThread(app);
  const threadListeners = [...mockOpenListeners].filter(listener => !feedListeners.has(listener));

  await app.press('Back');

  await app.waitForAbsence('First reply');
  expect(threadListeners.length).toBeGreaterThan(0);
  await waitUntil(() => !threadListeners.some(listener => mockOpenListeners.has(listener)));
});
