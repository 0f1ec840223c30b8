import { BULK_OPTIONS, defineCallable } from '../core/wiring';
import { handlePruneRoster } from './pruneRoster';
import { handleStartRosterImport } from './rosterImport';
import { handleSaveRosterEntries } from './saveRosterEntries';

export const startRosterImport = defineCallable(handleStartRosterImport);
export const saveRosterEntries = defineCallable(handleSaveRosterEntries);
export const pruneRoster = defineCallable(handlePruneRoster, BULK_OPTIONS);
