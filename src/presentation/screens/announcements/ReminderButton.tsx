import { isReminderAllowed, type Announcement } from '../../../domain/announcement';
import { formatCount, joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

interface ReminderButtonProps {
  alert: Announcement;
  unreadCount: number;
}

export function ReminderButton({ alert, unreadCount }: ReminderButtonProps) {
  const { announcements } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const time = useTimeContext();
  const isAllowed = isReminderAllowed(alert, time.now);
  const label = `Remind ${formatCount(unreadCount, 'resident')}`;

  function confirmReminder(): void {
    confirmAction({
      title: `${label}?`,
      message: "Only those who haven't opened this alert will be notified again.",
      confirmLabel: 'Send reminder',
      onConfirm: async () => {
        await announcements.sendAlertReminder(alert.id);
        showToast('Reminder sent');
      },
    });
  }

  return (
    <Column gap="sm">
      <Button
        label={label}
        icon="notifications-active"
        variant="tonal"
        isCompact
        isDisabled={!isAllowed}
        onPress={confirmReminder}
      />
      {alert.remindedAt ? (
        <Text variant="caption" isSecondary isCentered>
          {joinDetails(
            `Last reminder: ${formatDateTime(alert.remindedAt, time)}`,
            !isAllowed && 'You can send another in a few minutes',
          )}
        </Text>
      ) : null}
    </Column>
  );
}
