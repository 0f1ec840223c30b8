import { listingSchema } from '../../domain/listing';
import { defineCollection } from '../collection';

export const listings = defineCollection('listings', listingSchema);
