import { getCountFromServer, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from '../../data/callFunction';
import { roster } from '../../data/collections/management';
import { createListSource } from '../../data/live/listSource';
import { withTimeout } from '../../data/timeout';
import { splitIntoChunks } from '../../domain/arrays';
import type { ListSource } from '../../domain/interfaces/LiveSource';
import type { Tower } from '../../domain/property';
import {
  parseRoster,
  readRosterText,
  ROSTER_LIMITS,
  type RosterEntry,
  type RosterEntryInput,
  type RosterError,
} from '../../domain/roster';
import { MINUTE_MS } from '../../domain/time';
import type { MemberDependencies } from '../dependencies';

// Pruning can delete a whole roster.
const PRUNE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface RosterFile {
  name: string;
  entries: RosterEntryInput[];
  errors: RosterError[];
}

export function createRosterService({ client, complexId, device }: MemberDependencies) {
  const entriesInComplex = query(roster.getReference(client), where('complexId', '==', complexId));

  function startImport(): Promise<string> {
    return callFunction(client, 'startRosterImport', {});
  }

  function pruneRoster(importId: string, retainedIds: string[]): Promise<void> {
    return callFunction(client, 'pruneRoster', { importId, retainedIds }, PRUNE_TIMEOUT_MS);
  }

  return {
    watchEntries(): ListSource<RosterEntry> {
      const sortedEntries = query(entriesInComplex, orderBy('sortName'));
      return createListSource({ collection: roster, key: 'all', query: sortedEntries });
    },

    async countEntries(): Promise<number> {
      return (await withTimeout(getCountFromServer(entriesInComplex))).data().count;
    },

    /** Parses the file on the device. Returns null when the manager cancels the picker. */
    async pickRosterFile(towers: Tower[]): Promise<RosterFile | null> {
      const file = await device.files.pickCsvFile();
      if (!file) {
        return null;
      }
      const towerIdsByName = new Map(towers.map(tower => [tower.name, tower.id]));
      const { rows, errors } = parseRoster(await readRosterText(file), [...towerIdsByName.keys()]);
      const entries = rows.flatMap(({ towerName, ...row }) => {
        const towerId = towerIdsByName.get(towerName);
        return towerId ? { ...row, towerId } : [];
      });
      return { name: file.name, entries, errors };
    },

    /** Old entries are deleted last, so an interrupted import loses nothing and can be repeated. */
    async replaceRoster(
      entries: RosterEntryInput[],
      onProgress: (doneCount: number) => void,
    ): Promise<void> {
      const importId = await startImport();
      const savedIds: string[] = [];
      for (const chunk of splitIntoChunks(entries, ROSTER_LIMITS.uploadChunkSize)) {
        const request = { importId, entries: chunk };
        savedIds.push(...(await callFunction<string[]>(client, 'saveRosterEntries', request)));
        onProgress(savedIds.length);
      }
      await pruneRoster(importId, savedIds);
    },

    async deleteRoster(): Promise<void> {
      await pruneRoster(await startImport(), []);
    },
  };
}
