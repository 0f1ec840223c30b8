import { userSchema } from '../../domain/account';
import { membershipSchema } from '../../domain/membership';
import { residentProfileSchema } from '../../domain/resident';
import { defineCollection } from '../collection';

export const users = defineCollection('users', userSchema);
export const memberships = defineCollection('memberships', membershipSchema);
export const residentProfiles = defineCollection('residentProfiles', residentProfileSchema);
