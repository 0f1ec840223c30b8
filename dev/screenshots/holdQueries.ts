import type { PreviewPhone } from '../automation/previewPhone';

/**
 * Leaves new queries unanswered, so that their lists load and then fail. With `collectionName`,
 * that starts at the first query on the collection: later ones wait behind it on the same stream.
 */
export async function holdQueries({ page }: PreviewPhone, collectionName = ''): Promise<void> {
  await page.route('**/Listen/channel**', async route => {
    if (!(route.request().postData() ?? '').includes(collectionName)) {
      await route.continue();
    }
  });
}
