import { useTowers } from '../../hooks/useAccount';

export function useAudienceLabel(): (towerIds: string[]) => string {
  const towers = useTowers();
  return towerIds => {
    const names = towers.filter(tower => towerIds.includes(tower.id)).map(tower => tower.name);
    return towerIds.length === 0 ? 'All towers' : names.join(', ');
  };
}
