import Papa from 'papaparse';
import { PRIORITY_LABELS, type MaintenanceRequest } from './maintenance';
import type { Area, Tower } from './property';
import { STATUS_LABELS } from './requestStatus';
import { HOUR_MS, toZonedTime } from './time';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Matches on the first character alone, so that text with a line break is escaped too. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const COLUMN_NAMES = [
  'Title',
  'Area',
  'Tower',
  'Priority',
  'Status',
  'Opened',
  'Acknowledged',
  'Resolved',
  'Hours to acknowledge',
  'Hours to resolve',
  'Description',
];

export interface CsvContext {
  timezone: string;
  areas: Area[];
  towers: Tower[];
}

function buildRow(request: MaintenanceRequest, { timezone, areas, towers }: CsvContext): unknown[] {
  const formatTime = (time: number | null) =>
    time && toZonedTime(time, timezone).format('YYYY-MM-DD HH:mm');
  const getElapsedHours = (time: number | null) =>
    time && Number(((time - request.createdAt) / HOUR_MS).toFixed(2));
  return [
    request.title,
    areas.find(area => area.id === request.areaId)?.name,
    towers.find(tower => tower.id === request.towerId)?.name,
    PRIORITY_LABELS[request.priority],
    STATUS_LABELS[request.status],
    formatTime(request.createdAt),
    formatTime(request.acknowledgedAt),
    formatTime(request.resolvedAt),
    getElapsedHours(request.acknowledgedAt),
    getElapsedHours(request.resolvedAt),
    request.description,
  ];
}

/** The file leaves the app, so it identifies no resident or unit. */
export function buildRequestCsv(requests: MaintenanceRequest[], context: CsvContext): string {
  const rows = [COLUMN_NAMES, ...requests.map(request => buildRow(request, context))];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
