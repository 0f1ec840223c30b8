import { lostFoundItemSchema } from '../../domain/lostFound';
import { defineCollection } from '../collection';

export const lostFoundItems = defineCollection('lostFoundItems', lostFoundItemSchema);
