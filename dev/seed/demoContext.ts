import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { ServerContext } from '../../functions/src/core/context';
import { encodeImage } from '../../functions/src/media/encodeImage';
import { buildMediaId, buildMediaUrl, type MediaOwner } from '../../src/domain/media';
import { HOUR_MS } from '../../src/domain/time';
import { DEMO_COMPLEX_ID } from '../environment';

const BACKDROPS = ['#DBEAFE', '#D1FAE5', '#FEF3C7', '#FEE2E2', '#EDE9FE', '#E0F2FE'];

// Read on first use rather than imported: the file is too large to type-check or transform.
const ICON_SET_PATH = require.resolve('@iconify-json/fluent-emoji/icons.json');
let icons: Record<string, { body: string }> | undefined;

export function getHoursAgo(hourCount: number): Date {
  return new Date(Date.now() - hourCount * HOUR_MS);
}

/** Writes a document of the demo complex. */
export async function writeDemoDocument(
  { firestore }: ServerContext,
  path: string,
  data: object,
): Promise<void> {
  await firestore.doc(path).set({ complexId: DEMO_COMPLEX_ID, ...data });
}

/** Renders one of Microsoft's Fluent Emoji (MIT license) on a pastel backdrop, as a PNG. */
export function renderIllustration(name: string): Promise<Buffer> {
  icons ??= JSON.parse(readFileSync(ICON_SET_PATH, 'utf8')).icons;
  const icon = icons?.[name];
  if (!icon) {
    throw new Error(`Unknown Fluent Emoji: name=${name}`);
  }
  const backdrop = BACKDROPS[name.length % BACKDROPS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="-26 -15.5 84 63">
    <rect x="-26" y="-15.5" width="84" height="63" fill="${backdrop}"/>${icon.body}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Stores illustrations as attached images of `owner`, and returns their URLs. */
export function writeDemoImages(
  context: ServerContext,
  owner: MediaOwner,
  illustrationNames: string[],
): Promise<string[]> {
  return Promise.all(
    illustrationNames.map(async (name, index) => {
      const mediaId = buildMediaId(owner, String(index));
      const encodings = await encodeImage(await renderIllustration(name));
      const media = { ...owner, ...encodings, expiresAt: null };
      await writeDemoDocument(context, `media/${mediaId}`, media);
      return buildMediaUrl(mediaId);
    }),
  );
}
