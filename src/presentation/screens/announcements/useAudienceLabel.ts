import { useTowers } from '../../hooks/useAccount';

export function useAudienceLabel(): (towerIds: string[]) => string {
  const towers = useTowers();
  return towerIds => {
    if (towerIds.length === 0) {
      return 'All towers';
    }
    const names = towers.filter(tower => towerIds.includes(tower.id)).map(tower => tower.name);
    return names.join(', ') || 'A former tower';
  };
}
