import { createContext, use, useImperativeHandle, type RefObject } from 'react';
import { Button } from '../Button';
import { Column } from '../Stack';
import { Text } from '../Text';

export const DISCARD_TITLE = 'Discard your changes?';
export const DISCARD_MESSAGE = "What you entered here won't be kept.";

export type UnsavedChangesCheck = () => boolean;

export const DiscardGuardContext = createContext<RefObject<UnsavedChangesCheck | null> | null>(
  null,
);

/** Makes the enclosing sheet, if any, ask before it closes while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: UnsavedChangesCheck): void {
  useImperativeHandle(use(DiscardGuardContext), () => hasUnsavedChanges);
}

export function DiscardPrompt({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }) {
  return (
    <>
      <Text isSecondary>{DISCARD_MESSAGE}</Text>
      <Column gap="sm">
        <Button label="Discard" variant="destructive" onPress={onDiscard} />
        <Button label="Keep editing" variant="outline" onPress={onCancel} />
      </Column>
    </>
  );
}
