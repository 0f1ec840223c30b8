import fc from 'fast-check';
import { groupReports, REPORT_TARGET_TYPES } from '../../src/domain/report';

const PROPERTY_OPTIONS = { seed: 3 };

const reportLists = fc.array(
  fc.record({
    targetType: fc.constantFrom(...REPORT_TARGET_TYPES),
    targetId: fc.constantFrom('target1', 'target2'),
    authorId: fc.constantFrom('author1', 'author2'),
  }),
);

describe('groupReports', () => {
  it('puts each report in exactly one group', () => {
    fc.assert(
      fc.property(reportLists, reports => {
        const groupedReports = groupReports(reports).flatMap(group => group.reports);
        expect(groupedReports).toHaveLength(reports.length);
        expect(new Set(groupedReports)).toEqual(new Set(reports));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('creates one group per subject, in the order of first appearance', () => {
    const getKey = ({ targetType, targetId, authorId }) => [targetType, targetId, authorId].join();
    fc.assert(
      fc.property(reportLists, reports => {
        expect(groupReports(reports).map(getKey)).toEqual([...new Set(reports.map(getKey))]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
