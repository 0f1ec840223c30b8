import { BULK_OPTIONS, defineCallable } from '../core/wiring';
import { handleDeleteAccount } from './deleteAccount';

export const deleteAccount = defineCallable(handleDeleteAccount, BULK_OPTIONS);
