import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount } from '../../../../domain/text';
import type { RosterFile } from '../../../../infrastructure/services/roster.service';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { Notice } from '../../../components/Notice';
import { useTowers } from '../../../hooks/useAccount';
import { useLeaveScreen } from '../../../hooks/useLeaveScreen';
import { useRequest } from '../../../hooks/useRequest';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { ProgressBar } from '../ProgressBar';
import { RosterInstructions } from './RosterInstructions';
import { RosterPreview } from './RosterPreview';

export function RosterImportScreen() {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const { roster } = useMemberServices();
  const towers = useTowers();
  const showToast = useToast();
  const [file, setFile] = useState<RosterFile | null>(null);
  const [fileCount, setFileCount] = useState(0);
  const [doneCount, setDoneCount] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const readRequest = useRequest({ onError: showReadError, worksOffline: true });
  const saveRequest = useRequest({ onError: showSaveError });
  const entries = file?.entries ?? [];

  function showReadError(message: string): void {
    setFile(null);
    setError(message);
  }

  function showSaveError(message: string): void {
    // The manager can have left during a long import.
    if (navigation.isFocused()) {
      setError(message);
    } else {
      showToast(`The roster import stopped. ${message}`, 'error');
    }
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await roster.pickRosterFile(towers);
    if (pickedFile) {
      setError(null);
      setFile(pickedFile);
      setFileCount(count => count + 1);
    }
  }

  async function importEntries(): Promise<void> {
    setError(null);
    setDoneCount(0);
    await roster.replaceRoster(entries, setDoneCount);
    showToast(`Roster saved with ${formatCount(entries.length, 'resident')}`);
    leaveScreen();
  }

  const footer = saveRequest.isRunning ? (
    <ProgressBar label="Importing" doneCount={doneCount} totalCount={entries.length} />
  ) : (
    <>
      {file && error && <Notice tone="error" message={error} />}
      {entries.length > 0 && (
        <Button
          label={`Import ${formatCount(entries.length, 'resident')}`}
          isDisabled={readRequest.isRunning}
          onPress={() => saveRequest.runRequest(importEntries)}
        />
      )}
      <Button
        label={file ? 'Choose another file' : 'Choose a file'}
        icon="upload-file"
        variant={entries.length > 0 ? 'text' : 'primary'}
        isLoading={readRequest.isRunning}
        onPress={() => readRequest.runRequest(pickFile)}
      />
    </>
  );
  return (
    <Screen
      header={<Header title="Import roster" subtitle={file?.name} leading="close" />}
      footer={footer}
    >
      {file ? (
        <RosterPreview key={fileCount} file={file} />
      ) : (
        <RosterInstructions key={error} error={error} />
      )}
    </Screen>
  );
}
