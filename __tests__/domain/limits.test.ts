import { DAILY_LIMITS } from '../../src/domain/dailyLimits';
import { IMAGE_LIMITS } from '../../src/domain/media';
import { MAX_MENTION_COUNT } from '../../src/domain/mention';
import { AUTO_HIDE_REPORT_COUNT } from '../../src/domain/report';

// The boundary tests import these constants, so they pass whatever the values are.
it.each([
  ['posts and listings per day', 20, DAILY_LIMITS.publications],
  ['mentions per message', 10, MAX_MENTION_COUNT],
  ['open reports that hide content', 3, AUTO_HIDE_REPORT_COUNT],
  ['bytes per uploaded image', 2 * 1024 * 1024, IMAGE_LIMITS.maxUploadBytes],
])('sets the number of %s to %d', (_description, expectedLimit, limit) => {
  expect(limit).toBe(expectedLimit);
});
