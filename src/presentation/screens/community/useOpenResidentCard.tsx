import { useSheet } from '../../providers/SheetProvider';
import { ResidentCard } from './ResidentCard';

export function useOpenResidentCard(): (userId: string) => void {
  const { openSheet } = useSheet();
  return userId => openSheet('Profile', <ResidentCard userId={userId} />);
}
