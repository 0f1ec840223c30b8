import { ActivityIndicator } from 'react-native';
import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { ListRow } from '../../../components/ListRow';
import { useLiveList } from '../../../hooks/useLiveList';
import { useRequest } from '../../../hooks/useRequest';
import { useColors } from '../../../hooks/useTheme';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';

function AssigneeSheet(choice: Choice<string | null>) {
  const managers = useLiveList(useMemberServices().maintenance.watchManagers());
  const options = managers.rows
    .map(manager => ({ value: manager.id, label: manager.displayName }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <ChoiceSheet
      {...choice}
      options={[...options, { value: null, label: 'Nobody' }]}
      list={managers}
    />
  );
}

export function AssigneeRow({ request }: { request: MaintenanceRequest }) {
  const { maintenance } = useMemberServices();
  const { openSheet } = useSheet();
  const { primary } = useColors();
  const { runRequest, isRunning } = useRequest();
  const managers = useLiveList(maintenance.watchManagers());
  const assignee = managers.rows.find(manager => manager.id === request.assigneeId);
  const fallbackName = managers.status === 'ready' ? 'a former manager' : 'a manager';
  const name = assignee?.displayName ?? fallbackName;

  function chooseAssignee(): void {
    openSheet(
      'Assign to',
      <AssigneeSheet
        value={request.assigneeId}
        onChange={assigneeId => runRequest(() => maintenance.assignRequest(request.id, assigneeId))}
      />,
    );
  }

  return (
    <ListRow
      icon="assignment-ind"
      tone={request.assigneeId ? 'info' : 'neutral'}
      title={request.assigneeId ? `Assigned to ${name}` : 'Assign to a colleague'}
      trailing={isRunning ? <ActivityIndicator color={primary} /> : undefined}
      onPress={chooseAssignee}
    />
  );
}
