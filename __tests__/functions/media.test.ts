import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { loadImage } from '../../functions/src/media/getMedia';
import { reconcileMedia } from '../../functions/src/media/reconcileMedia';
import { handleRemoveMedia } from '../../functions/src/media/removeMedia';
import { handleUploadMedia } from '../../functions/src/media/uploadMedia';
import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { createId } from '../../src/domain/ids';
import { IMAGE_LIMITS, parseMediaId } from '../../src/domain/media';
import { getCalendarDate } from '../../src/domain/time';
import { seedComplex, seedManager, seedResident } from '../support/builders';
import { OUTSIDER_KINDS, seedCaller } from '../support/callers';
import { readDocument, writeDocument } from '../support/documents';
import { createImage } from '../support/images';
import { firestore, server } from '../support/server';

const NON_MEMBER_KINDS = ['pending', 'rejected', 'removed'];

let complex;
let uploader;

beforeEach(async () => {
  complex = await seedComplex();
  uploader = await seedResident(complex);
});

async function uploadImage({ user = uploader, kind = 'posts', parentId = createId(), bytes } = {}) {
  const base64 = (bytes ?? (await createImage().png().toBuffer())).toString('base64');
  const data = { kind, parentId, base64 };
  const { url } = await handleUploadMedia(server, { userId: user.userId, data });
  return { url, kind, parentId, id: parseMediaId(url), parentPath: `${kind}/${parentId}` };
}

async function seedAttachedImage(uploadOptions, parentFields) {
  const image = await uploadImage(uploadOptions);
  const parent = { complexId: complex.complexId, imageUrls: [image.url], ...parentFields };
  await writeDocument(image.parentPath, parent);
  await reconcileMedia(server, image.kind, image.parentId);
  return image;
}

const loadAs = (user, image, size = 'full') => loadImage(server, user.userId, image.id, size);
const removeAs = ({ userId }, { url }) => handleRemoveMedia(server, { userId, data: { url } });

describe('uploadMedia', () => {
  const createRotatedPhoto = () =>
    createImage({ width: 4000, height: 3000 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

  it('stores an upright JPEG of at most 1600 pixels', async () => {
    const image = await uploadImage({ bytes: await createRotatedPhoto() });

    const metadata = await sharp(await loadAs(uploader, image)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  });

  it('strips metadata', async () => {
    const image = await uploadImage({ bytes: await createRotatedPhoto() });

    expect((await sharp(await loadAs(uploader, image)).metadata()).exif).toBeUndefined();
  });

  it('fits an image that barely compresses into one document', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 };
    const noise = sharp(randomBytes(1600 * 1600 * 3), { raw });

    const image = await uploadImage({ bytes: await noise.jpeg({ quality: 70 }).toBuffer() });

    expect((await loadAs(uploader, image)).length).toBeLessThan(900_000);
  });

  it('returns the same URL for a repeated upload', async () => {
    const image = await uploadImage();

    expect((await uploadImage({ parentId: image.parentId })).url).toBe(image.url);
  });

  it('does not make an attached image expire when it is uploaded again', async () => {
    const image = await seedAttachedImage();

    await uploadImage({ parentId: image.parentId });

    expect((await readDocument(`media/${image.id}`)).expiresAt).toBeNull();
  });

  it.each([
    ['text', async () => Buffer.from('not an image')],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['an oversized file', async () => Buffer.alloc(IMAGE_LIMITS.maxUploadBytes + 1)],
    [
      'a small file with huge dimensions',
      () => createImage({ width: 6000, height: 6000 }).png({ compressionLevel: 3 }).toBuffer(),
    ],
  ])('refuses %s', async (_description, createBytes) => {
    const upload = uploadImage({ bytes: await createBytes() });

    await expect(upload).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('refuses an upload past the daily limit', async () => {
    const date = getCalendarDate(Date.now(), 'America/New_York');
    const counter = { count: DAILY_LIMITS.uploads };
    await writeDocument(`dailyCounters/${uploader.userId}_uploads_${date}`, counter);

    await expect(uploadImage()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it.each(NON_MEMBER_KINDS)('refuses a %s user', async kind => {
    const upload = uploadImage({ user: await seedCaller(complex, kind) });

    await expect(upload).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it("refuses a resident's image for an announcement", async () => {
    const upload = uploadImage({ kind: 'announcements' });

    await expect(upload).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('getMedia', () => {
  it('serves a neighbor who may read the parent', async () => {
    const jpeg = await loadAs(await seedResident(complex), await seedAttachedImage(), 'thumbnail');

    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg' });
  });

  it.each(OUTSIDER_KINDS)('refuses a %s user', async kind => {
    const request = loadAs(await seedCaller(complex, kind), await seedAttachedImage());

    await expect(request).rejects.toMatchObject({ name: 'AppError' });
  });

  it.each([
    ['is not attached', () => uploadImage()],
    ['is not referenced by its parent', () => seedAttachedImage({}, { imageUrls: [] })],
    ['belongs to hidden content', () => seedAttachedImage({}, { hidden: true })],
    ['belongs to a request', () => seedAttachedImage({ kind: 'maintenanceRequests' })],
    ['is for another tower', () => seedAttachedImage({}, { towerIds: [complex.towerB] })],
  ])('refuses a neighbor when the image %s', async (_description, seedImage) => {
    const request = loadAs(await seedResident(complex), await seedImage());

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a manager when the image is not attached', async () => {
    const request = loadAs(await seedManager(complex), await uploadImage());

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  it("serves a request's image to a manager", async () => {
    const image = await seedAttachedImage({ kind: 'maintenanceRequests' });

    expect((await loadAs(await seedManager(complex), image)).length).toBeGreaterThan(0);
  });
});

describe('reconcileMedia', () => {
  async function deleteParent(image) {
    await firestore.doc(image.parentPath).delete();
    await reconcileMedia(server, image.kind, image.parentId);
  }

  it('leaves an unattached upload to expire', async () => {
    const image = await uploadImage();

    await reconcileMedia(server, image.kind, image.parentId);

    expect((await readDocument(`media/${image.id}`)).expiresAt).toBeGreaterThan(Date.now());
  });

  it('keeps an attached image when its event is delivered twice', async () => {
    const image = await seedAttachedImage();

    await reconcileMedia(server, image.kind, image.parentId);

    expect((await readDocument(`media/${image.id}`)).expiresAt).toBeNull();
  });

  it('deletes the images of a deleted parent', async () => {
    const image = await seedAttachedImage();

    await deleteParent(image);

    expect(await readDocument(`media/${image.id}`)).toBeNull();
  });

  it('keeps an image that an open report holds as evidence', async () => {
    const image = await seedAttachedImage();
    const evidence = { imageUrls: [image.url] };
    await writeDocument(`reports/${createId()}`, {
      targetId: image.parentId,
      status: 'open',
      evidence,
    });

    await deleteParent(image);

    expect(await readDocument(`media/${image.id}`)).not.toBeNull();
  });
});

describe('removeMedia', () => {
  it("deletes the caller's unattached upload", async () => {
    const image = await uploadImage();

    await removeAs(uploader, image);

    expect(await readDocument(`media/${image.id}`)).toBeNull();
  });

  it('refuses an attached image', async () => {
    const removal = removeAs(uploader, await seedAttachedImage());

    await expect(removal).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each([...OUTSIDER_KINDS, 'resident', 'manager'])(
    "refuses a %s user another's upload",
    async kind => {
      const removal = removeAs(await seedCaller(complex, kind), await uploadImage());

      await expect(removal).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );
});
