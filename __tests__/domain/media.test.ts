import { buildMediaId, buildMediaUrl, canAttachImage } from '../../src/domain/media';

describe('canAttachImage', () => {
  const owner = { uploaderId: 'sam', kind: 'posts', parentId: 'post1' };
  const url = buildMediaUrl(buildMediaId(owner, 'abc123'));

  it('is true for the document that the image was uploaded for', () => {
    expect(canAttachImage(url, owner)).toBe(true);
  });

  it.each([
    ['uploaderId', 'li'],
    ['kind', 'listings'],
    ['parentId', 'post'],
  ])('is false for another %s', (fieldName, value) => {
    expect(canAttachImage(url, { ...owner, [fieldName]: value })).toBe(false);
  });
});
