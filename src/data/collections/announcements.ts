import { announcementReadSchema, announcementSchema } from '../../domain/announcement';
import { defineCollection } from '../collection';

export const announcements = defineCollection('announcements', announcementSchema);
export const announcementReads = defineCollection('announcementReads', announcementReadSchema);
