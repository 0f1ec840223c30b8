import { reorderIds } from '../../../../domain/property';
import type { SheetAction } from '../../../components/sheets/ActionList';

/** "Move up" and "Move down" for the row at `index`, where each is possible. */
export function buildMoveActions(
  rows: { id: string }[],
  index: number,
  saveOrder: (ids: string[]) => void,
): SheetAction[] {
  const moves = [
    { label: 'Move up', icon: 'arrow-upward', toIndex: index - 1 },
    { label: 'Move down', icon: 'arrow-downward', toIndex: index + 1 },
  ] as const;
  return moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < rows.length)
    .map(({ label, icon, toIndex }) => ({
      label,
      icon,
      onPress: () => saveOrder(reorderIds(rows, index, toIndex)),
    }));
}
