import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { formatPhoneNumber } from '../../../../domain/phoneNumber';
import { isOpenStatus } from '../../../../domain/requestStatus';
import { formatCount, joinDetails } from '../../../../domain/text';
import { DAY_MS, formatAge, type TimeContext } from '../../../../domain/time';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Divider } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useComplex } from '../../../hooks/useAccount';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useResident } from '../../../hooks/useResident';
import { useColors } from '../../../hooks/useTheme';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { getRequestAppearance } from '../requestDisplay';
import { useReporter } from '../useReporter';
import { buildRequestLabel, RequestCardContent } from './RequestCardContent';
import type { SelectionState } from './useRequestSelection';

const LEADING_SIZE = 40;

interface ManagerRequestCardProps {
  request: MaintenanceRequest;
  areaName: string;
  selectionState: SelectionState;
  onToggle(request: MaintenanceRequest): void;
}

/** An open request shows how long it has waited; a finished one shows its date. */
function formatRequestAge({ status, createdAt }: MaintenanceRequest, context: TimeContext): string {
  const dayCount = Math.floor((context.now - createdAt) / DAY_MS);
  return isOpenStatus(status) && dayCount > 0
    ? `Open for ${formatCount(dayCount, 'day')}`
    : formatAge(createdAt, context);
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { primary, fieldBorder } = useColors();
  return (
    <Column align="center" justify="center" style={styles.mark}>
      <Icon
        name={isSelected ? 'check-box' : 'check-box-outline-blank'}
        size={28}
        color={isSelected ? primary : fieldBorder}
      />
    </Column>
  );
}

function Assignee({ userId }: { userId: string }) {
  const { status, displayName } = useResident(userId);
  return (
    <Row gap="sm">
      <Text variant="caption" isSecondary>
        Assigned
      </Text>
      <Avatar name={status === 'member' ? displayName : null} size={28} />
    </Row>
  );
}

export const ManagerRequestCard = memo(function ManagerRequestCardView(
  props: ManagerRequestCardProps,
) {
  const { request, areaName, selectionState, onToggle } = props;
  const { navigate } = useNavigation();
  const isLargeText = useIsLargeText();
  const { countryCode } = useComplex();
  const { displayName, address, phone, email } = useReporter(request);
  const detail = joinDetails(areaName, formatRequestAge(request, useTimeContext()));
  const contact = phone ? formatPhoneNumber(phone, countryCode) : email;
  const isSelecting = selectionState !== 'inactive';
  const isSelected = selectionState === 'selected';
  const isDisabled = selectionState === 'disabled';

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={joinDetails(
        buildRequestLabel(request, detail),
        displayName,
        address,
        request.assigneeId && 'Assigned',
      )}
      aria-checked={isSelecting ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() =>
        isSelecting ? onToggle(request) : navigate('RequestDetail', { requestId: request.id })
      }
      onLongPress={() => onToggle(request)}
      style={isDisabled && styles.disabled}
    >
      <RequestCardContent
        request={request}
        detail={detail}
        leading={
          isSelecting ? (
            <SelectionMark isSelected={isSelected} />
          ) : (
            <IconTile {...getRequestAppearance(request)} size={LEADING_SIZE} />
          )
        }
      >
        <Divider />
        <Row gap="md" isWrapping={isLargeText}>
          <Column style={isLargeText ? styles.fullWidth : styles.flexible}>
            <Text variant="captionStrong" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="caption" isSecondary>
              {joinDetails(address, contact)}
            </Text>
          </Column>
          {request.assigneeId && <Assignee userId={request.assigneeId} />}
        </Row>
      </RequestCardContent>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  mark: { width: LEADING_SIZE, height: LEADING_SIZE },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  disabled: { opacity: 0.45 },
});
