import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { LiveList } from '../../../components/states/LiveList';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { AuditEntryCard } from './AuditEntryCard';

export function AuditLogScreen() {
  const list = useLiveList(useMemberServices().members.watchAuditLog());
  return (
    <Screen header={<Header title="Audit log" subtitle="Nobody can edit it" />}>
      <LiveList
        list={list}
        empty={{
          icon: 'history',
          title: 'No decisions yet',
          message: 'Approvals, role changes, removals and decisions on reports will appear here.',
        }}
        renderRow={entry => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  );
}
