import { AppError } from '../../../src/domain/errors';
import { canAttachImage, type MediaOwner } from '../../../src/domain/media';

const MAX_URL_LENGTH = 300;

/** The callables' counterpart of `areOwnImages` in the rules. */
export function requireOwnImages(urls: string[], owner: MediaOwner): void {
  const index = urls.findIndex(url => url.length > MAX_URL_LENGTH || !canAttachImage(url, owner));
  if (index >= 0) {
    throw new AppError(
      'invalid-argument',
      `Image was not uploaded for this document: index=${index}, parentId=${owner.parentId}`,
    );
  }
}
