import type { Area } from '../../../domain/property';
import { useLiveList, type LiveListResult } from '../../hooks/useLiveList';
import { useServices } from '../../providers/contexts';

/** Includes deactivated areas, which past requests still name. */
export function useAreas(): LiveListResult<Area> {
  return useLiveList(useServices().property.watchAreas());
}

/** Returns a lookup that gives an empty string until the areas have loaded. */
export function useAreaName(): (areaId: string) => string {
  const { rows } = useAreas();
  return areaId => rows.find(area => area.id === areaId)?.name ?? '';
}
