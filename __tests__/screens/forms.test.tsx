import { fireEvent } from '@testing-library/react-native/pure';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { SPACING } from '../../src/presentation/constants/layout';
import { seedComplex, seedManager } from '../support/builders';
import { findDocuments } from '../support/documents';
import { launchApp } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';

let manager;
let mediaStore;
let app;

beforeEach(async () => {
  manager = await seedManager(await seedComplex());
  mediaStore = new FakeMediaStore();
  app = await launchApp(manager, { mediaStore });
  await app.press('New announcement');
  await app.fill('Title', 'New lobby');
  await app.fill('Message', 'Come and see.');
});

const findAnnouncements = () => findDocuments('announcements', { complexId: manager.complexId });

async function publishAnnouncement() {
  await app.press('Publish');
  await app.findByText('Announcement published');
}

it('shows an error beside a field of spaces', async () => {
  await app.fill('Title', ' \n ');

  await app.press('Publish');

  expect(await app.findByText('Enter a title.')).toBeOnTheScreen();
});

describe('when several fields are invalid', () => {
  beforeEach(async () => {
    await app.fill('Title', '');
    await app.fill('Message', '');
    jest.clearAllMocks();
  });

  it('announces only the first error', async () => {
    await app.press('Publish');
    await app.findByText('Enter a title.');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a title.']]);
  });
});

describe('scrolling', () => {
  const FIELD_TOP = 900;
  const FIELD_HEIGHT = 100;
  const { scrollTo } = ScrollView.prototype;
  const { measureLayout } = View.prototype;

  function resizeViewport(height) {
    fireEvent(app.getByLabelText('Title'), 'layout', { nativeEvent: { layout: { height } } });
  }

  /** Waits for the offset that shows the field at the bottom of the viewport. */
  function waitForScrollToField(viewportHeight) {
    const expectedOffset = FIELD_TOP + FIELD_HEIGHT + SPACING.lg - viewportHeight;
    return waitUntil(() => scrollTo.mock.lastCall?.[0].y === expectedOffset);
  }

  beforeEach(() => {
    scrollTo.mockClear();
    measureLayout.mockImplementation((_parent, onMeasured) =>
      onMeasured(0, FIELD_TOP, 390, FIELD_HEIGHT),
    );
    resizeViewport(600);
  });

  afterEach(() => measureLayout.mockReset());

  it('reveals an invalid field after a refused submit', async () => {
    await app.fill('Title', '');

    await app.press('Publish');

    await waitForScrollToField(600);
  });

  it('keeps the focused field above the keyboard', async () => {
    fireEvent(app.getByLabelText('Message'), 'focus');

    resizeViewport(300);

    await waitForScrollToField(300);
  });

  it('reveals the notice of a denied permission', async () => {
    app.device.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

    await app.press('Add photo from camera');

    await waitForScrollToField(600);
  });
});

it('shows a counter near the limit', async () => {
  await app.fill('Title', 'a'.repeat(110));

  expect(await app.findByText('110 / 120')).toBeOnTheScreen();
});

it('restores the draft after a restart', async () => {
  await app.findByText('Draft saved');

  app = await app.restart();
  await app.press('New announcement');

  expect(await app.findByDisplayValue('New lobby')).toBeOnTheScreen();
});

it('starts empty after a successful submit', async () => {
  await publishAnnouncement();

  await app.press('New announcement');

  expect(await app.findByLabelText('Title')).toHaveDisplayValue('');
});

it('empties the form when the draft is discarded', async () => {
  await app.press('Discard draft');
  await app.press('Discard');

  expect(await app.findByLabelText('Title')).toHaveDisplayValue('');
});

it("deletes a discarded draft's photos from the device", async () => {
  await app.press('Add photo from library');
  await app.findByRole('button', { name: 'Remove photo 1' });

  await app.press('Discard draft');
  await app.press('Discard');

  expect(app.device.photoPicker.base64ByUri.size).toBe(0);
});

it('asks before leaving values that could not be stored', async () => {
  app.device.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await app.fill('Title', 'Not stored');
  await app.waitForAbsence('Draft saved');

  await app.press('Close');

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when an upload fails', () => {
  beforeEach(async () => {
    mediaStore.failureCount = 1;
    await app.press('Add photo from library');
    await app.findByRole('button', { name: 'Remove photo 1' });
    await app.press('Publish');
    await app.findByText(/A photo didn't upload/);
  });

  it('keeps the input', () => {
    expect(app.getByLabelText('Title')).toHaveDisplayValue('New lobby');
  });

  it('publishes with the photo on retry', async () => {
    await publishAnnouncement();

    const imageUrls = [...mediaStore.localUrisByUrl.keys()];
    expect(await findAnnouncements()).toMatchObject([{ imageUrls }]);
  });
});

describe.each(['camera', 'library'])('when the %s permission is denied', source => {
  beforeEach(async () => {
    app.device.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
    await app.press(`Add photo from ${source}`);
  });

  it('offers Settings', async () => {
    await app.press('Open Settings');

    expect(app.device.openSettings).toHaveBeenCalled();
  });

  it('still publishes the text', async () => {
    await publishAnnouncement();

    expect(await findAnnouncements()).toMatchObject([{ title: 'New lobby' }]);
  });
});
