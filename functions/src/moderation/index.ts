import { defineCallable, defineCreateTrigger, defineWriteTrigger } from '../core/wiring';
import { deleteBlockedNotifications } from './deleteBlockedNotifications';
import { handleResolveReport, handleSetContentHidden } from './resolveReport';
import { handleSubmitReport } from './submitReport';
import { syncReport } from './syncReport';

export const submitReport = defineCallable(handleSubmitReport);
export const resolveReport = defineCallable(handleResolveReport);
export const setContentHidden = defineCallable(handleSetContentHidden);
export const onReportWritten = defineWriteTrigger('reports', syncReport);
export const onBlockCreated = defineCreateTrigger('blocks', deleteBlockedNotifications);
