import { blockSchema } from '../../domain/block';
import { reportSchema } from '../../domain/report';
import { defineCollection } from '../collection';

export const blocks = defineCollection('blocks', blockSchema);
export const reports = defineCollection('reports', reportSchema);
