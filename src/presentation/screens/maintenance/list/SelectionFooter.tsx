import { STATUS_LABELS } from '../../../../domain/requestStatus';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { StatusActions } from '../StatusActions';
import type { RequestSelection } from './useRequestSelection';

export function SelectionFooter({ selection }: { selection: RequestSelection }) {
  const { requests, stopSelection } = selection;
  const status = requests[0]?.status;
  return (
    <>
      <Row gap="sm">
        <Column isFlexible aria-live="polite">
          <Text variant="bodyStrong">{requests.length} selected</Text>
          <Text variant="caption" isSecondary>
            {status ? `Status: ${STATUS_LABELS[status]}` : 'Pick requests with one status'}
          </Text>
        </Column>
        <Button
          label="Select all"
          variant="text"
          isLoading={selection.isLoading}
          onPress={selection.selectAllRequests}
        />
        <IconButton icon="close" label="Stop selecting" onPress={stopSelection} />
      </Row>
      <StatusActions requests={requests} onMoved={stopSelection} />
    </>
  );
}
