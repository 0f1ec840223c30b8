import { formatUnit, type Residence } from '../../../domain/membership';
import { joinDetails } from '../../../domain/text';
import { useTowerName } from '../../hooks/useAccount';

/** Returns a function that formats a residence as "Tower B · Unit 1204". */
export function useFormatResidence(): (residence: Residence) => string {
  const getTowerName = useTowerName();
  return ({ towerId, unit }) => joinDetails(getTowerName(towerId), formatUnit(unit));
}
