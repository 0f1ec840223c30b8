import { useCallback, useState } from 'react';
import { formatCount } from '../../../../domain/text';
import type { Application } from '../../../../domain/verification';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { LiveList } from '../../../components/states/LiveList';
import { SPACING } from '../../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../../constants/typography';
import { useLeaveScreen } from '../../../hooks/useLeaveScreen';
import { useRequest } from '../../../hooks/useRequest';
import { useRouteParams } from '../../../navigation/types';
import { useMemberServices } from '../../../providers/contexts';
import { ProgressBar } from '../ProgressBar';
import { SearchBar } from '../SearchBar';
import { ApplicantCheckbox } from './ApplicantCheckbox';
import { useApplicants } from './useApplicants';
import { useBulkApproval } from './useBulkApproval';

function toggleApplication(selection: Application[], application: Application): Application[] {
  const others = selection.filter(other => other.userId !== application.userId);
  return others.length < selection.length ? others : [...selection, application];
}

export function SelectApplicantsScreen() {
  const leaveScreen = useLeaveScreen();
  const { members } = useMemberServices();
  const { runRequest, isRunning } = useRequest();
  const [query, setQuery] = useState(useRouteParams<'SelectApplicants'>().query);
  const [selection, setSelection] = useState<Application[]>([]);
  const { progress, confirmApproval } = useBulkApproval();
  const { list, emptyState, getCheck } = useApplicants(query, progress !== null);
  const selectedIds = new Set(selection.map(application => application.userId));

  const toggleApplicant = useCallback((application: Application) => {
    setSelection(current => toggleApplication(current, application));
  }, []);

  function selectAll(): void {
    if (query === '' && list.hasMore) {
      // The checks name the applicants whose pages have not loaded.
      runRequest(async () => setSelection((await members.checkAllApplicants()).checks));
    } else {
      setSelection(list.rows);
    }
  }

  const selectionButton =
    selection.length > 0 ? (
      <Button
        label="Deselect all"
        variant="text"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => setSelection([])}
      />
    ) : (
      <Button
        label="Select all"
        variant="text"
        maxFontScale={MAX_BAR_FONT_SCALE}
        isLoading={isRunning}
        isDisabled={list.rows.length === 0}
        onPress={selectAll}
      />
    );
  const footer = progress ? (
    <ProgressBar label="Approving" {...progress} />
  ) : (
    <Button
      label={
        selection.length > 0 ? `Approve ${formatCount(selection.length, 'applicant')}` : 'Approve'
      }
      icon="done-all"
      isDisabled={selection.length === 0}
      onPress={() => confirmApproval(selection, leaveScreen)}
    />
  );
  return (
    <Screen header={<Header title="Select applicants" leading="close" />} footer={footer}>
      <SearchBar label="Search" value={query} onChangeText={setQuery} trailing={selectionButton} />
      <LiveList
        list={list}
        topPadding={SPACING.sm}
        empty={emptyState}
        renderRow={applicant => (
          <ApplicantCheckbox
            applicant={applicant}
            check={getCheck(applicant)}
            isSelected={selectedIds.has(applicant.userId)}
            onToggle={toggleApplicant}
          />
        )}
      />
    </Screen>
  );
}
