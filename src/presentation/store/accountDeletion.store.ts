import { createStore, type StoreApi } from 'zustand';
import type { StorageBucket } from '../../data/storage/storageBucket';
import {
  deletionOptionsSchema,
  type DeletionOptions,
  type DeletionResult,
  type Reauthentication,
} from '../../domain/accountDeletion';
import type { Services } from '../../infrastructure/services/createServices';

const STORAGE_KEY = 'accountDeletion';

export interface AccountDeletionState {
  /** `interrupted` survives a restart. Success has no status, since it ends the session. */
  status: 'idle' | 'running' | 'interrupted';
  /** The options of the last attempt. */
  options: DeletionOptions;
  deleteAccount(
    options: DeletionOptions,
    reauthentication: Reauthentication,
  ): Promise<DeletionResult>;
}

/** Outlives the screen that starts a deletion, which unmounts when the membership is deleted. */
export function createAccountDeletionStore(
  service: Services['accountDeletion'],
  bucket: StorageBucket,
): StoreApi<AccountDeletionState> {
  const storedOptions = bucket.read(STORAGE_KEY);
  const wasStarted =
    storedOptions !== undefined && deletionOptionsSchema.isValidSync(storedOptions);

  return createStore<AccountDeletionState>(set => ({
    status: wasStarted ? 'interrupted' : 'idle',
    options: deletionOptionsSchema.cast(wasStarted ? storedOptions : {}),

    async deleteAccount(options, reauthentication) {
      await bucket.write(STORAGE_KEY, options);
      set({ status: 'running', options });
      try {
        return await service.deleteAccount(options, reauthentication);
      } catch (error) {
        set({ status: 'interrupted' });
        throw error;
      }
    },
  }));
}
