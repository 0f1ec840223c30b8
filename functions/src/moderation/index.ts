import { defineCallable, defineWriteTrigger } from '../core/wiring';
import { handleResolveReport, handleSetContentHidden } from './resolveReport';
import { handleSubmitReport } from './submitReport';
import { syncReport } from './syncReport';

export const submitReport = defineCallable(handleSubmitReport);
export const resolveReport = defineCallable(handleResolveReport);
export const setContentHidden = defineCallable(handleSetContentHidden);
export const onReportWritten = defineWriteTrigger('reports', syncReport);
