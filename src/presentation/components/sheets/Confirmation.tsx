import { useState } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { Text } from '../Text';

export interface ConfirmationOptions {
  /** Says what happens, and what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  worksOffline?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
}

export function Confirmation({ onClose, ...options }: ConfirmationOptions & { onClose(): void }) {
  const [error, setError] = useState<string | null>(null);
  const { runRequest, isRunning } = useRequest({
    onError: setError,
    worksOffline: options.worksOffline,
  });

  async function confirmAndClose(): Promise<void> {
    setError(null);
    if (await runRequest(options.onConfirm)) {
      onClose();
    }
  }

  return (
    <>
      <Text isSecondary>{options.message}</Text>
      {error && <Notice tone="error" message={error} />}
      <Column gap="sm">
        <Button
          label={options.confirmLabel}
          variant={options.isDestructive ? 'destructive' : 'primary'}
          isLoading={isRunning}
          onPress={confirmAndClose}
        />
        <Button
          label={options.cancelLabel ?? 'Cancel'}
          variant="outline"
          isDisabled={isRunning}
          onPress={onClose}
        />
      </Column>
    </>
  );
}
