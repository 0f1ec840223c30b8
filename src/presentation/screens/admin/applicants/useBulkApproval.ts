import { useState } from 'react';
import { formatCount } from '../../../../domain/text';
import type { Application } from '../../../../domain/verification';
import { useRequest } from '../../../hooks/useRequest';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import type { Progress } from '../ProgressBar';

interface BulkApproval {
  /** Null unless an approval is running. */
  progress: Progress | null;
  confirmApproval(applications: Application[], onSuccess?: () => void): void;
}

function formatOutcome(approvedCount: number, totalCount: number): string {
  const approved = `${formatCount(approvedCount, 'resident')} approved`;
  const skippedCount = totalCount - approvedCount;
  return skippedCount === 0
    ? approved
    : `${approved}. Skipped ${formatCount(skippedCount, 'request')} that had changed.`;
}

export function useBulkApproval(): BulkApproval {
  const { members } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const { runRequest } = useRequest();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function approveApplications(applications: Application[]): Promise<void> {
    const totalCount = applications.length;
    const reportProgress = (doneCount: number) => setProgress({ doneCount, totalCount });
    reportProgress(0);
    try {
      const approvedCount = await members.approveApplicants(applications, reportProgress);
      showToast(formatOutcome(approvedCount, totalCount));
    } finally {
      setProgress(null);
    }
  }

  function confirmApproval(applications: Application[], onSuccess?: () => void): void {
    confirmAction({
      title: `Approve ${formatCount(applications.length, 'applicant')}?`,
      message: 'They get in right away. You can remove anyone later, under Members.',
      confirmLabel: 'Approve now',
      // Not awaited: the sheet closes, and the screen shows the progress.
      onConfirm: async () => {
        runRequest(async () => {
          await approveApplications(applications);
          onSuccess?.();
        });
      },
    });
  }

  return { progress, confirmApproval };
}
