import { REPORT_TARGET_NOUNS, type ReportTarget } from '../../../domain/report';
import { useSheet } from '../../providers/SheetProvider';
import { ReportForm } from './ReportForm';

export function useOpenReportForm(): (target: ReportTarget, onSent?: () => void) => void {
  const { openSheet } = useSheet();
  return (target, onSent) =>
    openSheet(
      `Report this ${REPORT_TARGET_NOUNS[target.targetType]}`,
      <ReportForm target={target} onSent={onSent} />,
    );
}
