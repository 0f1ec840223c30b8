import { createContext, useMemo, useState, type ReactNode } from 'react';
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
    const closeSheet = () => setSheet(current => current && { ...current, isOpen: false });
    const openSheet = (title: string, content: ReactNode) =>
      setSheet(current => ({ key: (current?.key ?? 0) + 1, title, content, isOpen: true }));
    return {
      openSheet,
      closeSheet,
      showActions: (title, actions) =>
        openSheet(title, <ActionList actions={actions} onClose={closeSheet} />),
      confirmAction: ({ title, ...options }) =>
        openSheet(title, <Confirmation {...options} onClose={closeSheet} />),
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
          onRequestClose={controller.closeSheet}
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
