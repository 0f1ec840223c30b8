import { areaSchema, complexSchema, towerSchema } from '../../domain/property';
import { defineCollection } from '../collection';

export const complexes = defineCollection('complexes', complexSchema);
export const towers = defineCollection('towers', towerSchema);
export const areas = defineCollection('areas', areaSchema);
