import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../../domain/text';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { IconButton } from '../../../components/IconButton';
import { LiveList } from '../../../components/states/LiveList';
import { useFloatingAction } from '../../../hooks/useFloatingAction';
import { useLiveList } from '../../../hooks/useLiveList';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { useFetchedValue } from '../useFetchedValue';
import { RosterEntryCard } from './RosterEntryCard';

export function RosterScreen() {
  const { navigate } = useNavigation();
  const { roster } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const list = useLiveList(roster.watchEntries());
  const firstEntryId = list.rows[0]?.id ?? null;
  const entryCount = useFetchedValue(roster.countEntries, firstEntryId).value;
  const importAction = { label: 'Import roster', onPress: () => navigate('RosterImport') };

  function confirmDeletion(): void {
    confirmAction({
      title: 'Delete the roster?',
      message: 'Applicants will no longer be matched against it. Nobody loses their membership.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: async () => {
        await roster.deleteRoster();
        showToast('Roster deleted');
      },
    });
  }

  const subtitle = firstEntryId && entryCount ? formatCount(entryCount, 'resident') : undefined;
  const deleteButton = firstEntryId && (
    <IconButton icon="delete-outline" label="Delete roster" onPress={confirmDeletion} />
  );
  return (
    <Screen
      header={<Header title="Roster" subtitle={subtitle} trailing={deleteButton} />}
      floatingAction={useFloatingAction(list, importAction)}
    >
      <LiveList
        list={list}
        empty={{
          icon: 'fact-check',
          title: 'No roster yet',
          message: 'Import your list of residents, and approve everyone who matches it at once.',
          action: { ...importAction, icon: 'upload-file' },
        }}
        renderRow={entry => <RosterEntryCard entry={entry} />}
      />
    </Screen>
  );
}
