import type { Residence } from '../../../domain/membership';
import { joinDetails } from '../../../domain/text';
import { useTowerName } from '../../hooks/useAccount';

// A unit such as "Office" or "Apt 4" needs no "Unit" before it.
const NAMED_UNIT_PATTERN = /^\p{L}{3}/u;

/** Returns a function that formats a residence as "Tower B · Unit 1204". */
export function useFormatResidence(): (residence: Residence) => string {
  const getTowerName = useTowerName();
  return ({ towerId, unit }) =>
    joinDetails(getTowerName(towerId), NAMED_UNIT_PATTERN.test(unit) ? unit : `Unit ${unit}`);
}
