import { createContext, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { ActionList, type SheetAction } from '../components/sheets/ActionList';
import { Confirmation, type ConfirmationOptions } from '../components/sheets/Confirmation';
import { useRequiredContext } from './contexts';

interface SheetController {
  openSheet(title: string, content: ReactNode): void;
  closeSheet(): void;
  showActions(title: string, actions: SheetAction[]): void;
  confirmAction(options: ConfirmationOptions & { title: string }): void;
}

interface SheetState {
  /** Changes with each content, so that no state carries over from the previous one. */
  key: number;
  title: string;
  content: ReactNode;
  isOpen: boolean;
}

const SheetContext = createContext<SheetController | null>(null);

/** Hosts the one bottom sheet: iOS cannot present a modal while another is closing. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<SheetState | null>(null);

  const controller = useMemo((): SheetController => {
    let lastKey = 0;
    const closeSheet = () => setSheet(current => current && { ...current, isOpen: false });

    function openSheet(title: string, content: ReactNode): void {
      // A sheet avoids only a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      lastKey += 1;
      setSheet({ key: lastKey, title, content, isOpen: true });
    }

    function confirmAction({ title, ...options }: ConfirmationOptions & { title: string }): void {
      const ownKey = lastKey + 1;
      // A slow action can finish after another sheet has replaced this one.
      const closeOwnSheet = () => ownKey === lastKey && closeSheet();
      openSheet(title, <Confirmation {...options} onClose={closeOwnSheet} />);
    }

    return {
      openSheet,
      closeSheet,
      confirmAction,
      showActions: (title, actions) =>
        openSheet(title, <ActionList actions={actions} onClose={closeSheet} />),
    };
  }, []);

  return (
    <SheetContext value={controller}>
      {children}
      {sheet && (
        <BottomSheet
          title={sheet.title}
          contentKey={sheet.key}
          isOpen={sheet.isOpen}
          onClose={controller.closeSheet}
          onClosed={() => setSheet(null)}
        >
          {sheet.content}
        </BottomSheet>
      )}
    </SheetContext>
  );
}

export function useSheet(): SheetController {
  return useRequiredContext(SheetContext, 'SheetContext');
}
