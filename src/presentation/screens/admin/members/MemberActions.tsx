import type { Membership, Role } from '../../../../domain/membership';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useMember } from '../../../hooks/useAccount';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { ReasonForm } from '../ReasonForm';
import { ResidenceForm } from './ResidenceForm';

export function MemberActions({ member }: { member: Membership }) {
  const { userId, displayName } = member;
  const { members } = useMemberServices();
  const { openSheet, confirmAction } = useSheet();
  const showToast = useToast();
  const isSelf = useMember().userId === userId;

  async function saveRole(role: Role): Promise<void> {
    await members.updateMembership({ userId, kind: 'role', role });
    showToast(`${displayName} is now a ${role}`);
  }

  function confirmPromotion(): void {
    confirmAction({
      title: 'Make them a manager?',
      message: `${displayName} will see every member's unit and contact details, and can send alerts, approve people and remove them.`,
      confirmLabel: 'Make manager',
      onConfirm: () => saveRole('manager'),
    });
  }

  function confirmDemotion(): void {
    confirmAction({
      title: isSelf ? 'Step down as manager?' : 'Remove their manager role?',
      message: isSelf
        ? 'You lose Management right away. Only another manager can give it back.'
        : `${displayName} stays a member, and loses Management right away.`,
      confirmLabel: 'Remove role',
      isDestructive: true,
      onConfirm: () => saveRole('resident'),
    });
  }

  function openRemovalForm(): void {
    openSheet(
      isSelf ? 'Remove yourself?' : `Remove ${displayName}?`,
      <ReasonForm
        draftKey={`removal:${userId}`}
        hint="Access ends at once, and open listings are withdrawn. They will see this reason, and can apply again."
        submitLabel="Remove member"
        successMessage={`${displayName} was removed`}
        onSubmit={reason => members.updateMembership({ userId, kind: 'removal', reason })}
      />,
    );
  }

  return (
    <Section title="Manage">
      <ListRow
        icon="swap-horiz"
        title="Change tower or unit"
        onPress={() => openSheet('Change tower or unit', <ResidenceForm member={member} />)}
      />
      {member.role === 'manager' ? (
        <ListRow icon="remove-moderator" title="Remove manager role" onPress={confirmDemotion} />
      ) : (
        <ListRow icon="add-moderator" title="Make a manager" onPress={confirmPromotion} />
      )}
      <ListRow
        icon="person-remove"
        tone="error"
        title="Remove from the complex"
        onPress={openRemovalForm}
      />
    </Section>
  );
}
