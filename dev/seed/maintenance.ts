import { requireRow } from '../../functions/src/core/authorization';
import type { ServerContext } from '../../functions/src/core/context';
import { readRows } from '../../functions/src/core/documents';
import { handleRequestEvent } from '../../functions/src/maintenance/handleRequestEvent';
import type { MaintenanceRequest, RequestEvent } from '../../src/domain/maintenance';
import type { Membership } from '../../src/domain/membership';
import type { Area, Complex } from '../../src/domain/property';
import type { RequestStatus } from '../../src/domain/requestStatus';
import { DEMO_COMPLEX_ID } from '../environment';
import { getHoursAgo, writeDemoDocument, writeDemoImages } from './demoContext';
import { DEMO_REQUESTS, type DemoRequest, type DemoStep } from './demoRequests';
import { buildInsightDocuments } from './requestInsights';

const MANAGER_ID = 'elena';

type Documents = Record<string, object>;

function getStepTime({ ageHours }: DemoRequest, step?: DemoStep): Date {
  return getHoursAgo(ageHours - (step?.afterHours ?? 0));
}

function getStatusAfter(steps: DemoStep[]): RequestStatus {
  return steps.flatMap(step => step.toStatus ?? []).at(-1) ?? 'submitted';
}

function buildStatusFields(demo: DemoRequest) {
  const status = getStatusAfter(demo.steps);
  const findTime = (toStatus: RequestStatus) => {
    const step = demo.steps.filter(candidate => candidate.toStatus === toStatus).at(-1);
    return step ? getStepTime(demo, step) : null;
  };
  const resolvedAt = findTime('resolved');
  const reopenedAt = status === 'in_progress' ? findTime(status) : null;
  const reopenings =
    resolvedAt && reopenedAt
      ? [{ resolvedAt: resolvedAt.getTime(), reopenedAt: reopenedAt.getTime() }]
      : [];
  return {
    status,
    isStillBroken: demo.steps.at(-1)?.isStillBroken ?? false,
    createdAt: getStepTime(demo),
    updatedAt: findTime(status) ?? getStepTime(demo),
    acknowledgedAt: findTime('acknowledged'),
    resolvedAt: reopenedAt ? null : resolvedAt,
    reopenings,
    cancelledAt: findTime('cancelled'),
  };
}

function buildTimeline(demo: DemoRequest): Documents {
  const { id: requestId, steps, note } = demo;
  const documents: Documents = {};
  steps.forEach((step, index) => {
    documents[`requestEvents/${requestId}_${index}`] = {
      requestId,
      actorId: step.actorId ?? MANAGER_ID,
      kind: step.toStatus ? 'status' : 'comment',
      fromStatus: step.toStatus ? getStatusAfter(steps.slice(0, index)) : null,
      toStatus: step.toStatus ?? null,
      text: step.text ?? null,
      isStillBroken: step.isStillBroken ?? false,
      createdAt: getStepTime(demo, step),
    };
  });
  if (note) {
    const createdAt = getStepTime(demo, steps[0]);
    documents[`requestNotes/${requestId}`] = {
      requestId,
      authorId: 'marcus',
      text: note,
      createdAt,
    };
  }
  return documents;
}

function buildKnownIssue(demo: DemoRequest): Documents {
  if (!demo.knownIssue) {
    return {};
  }
  const { id, areaId } = demo;
  const { title, followerIds } = demo.knownIssue;
  const { status, createdAt, updatedAt } = buildStatusFields(demo);
  const issue = { title, areaId, status, followerCount: followerIds.length, createdAt, updatedAt };
  const follows = followerIds.map(userId => [
    `issueFollows/${id}_${userId}`,
    { knownIssueId: id, userId, createdAt },
  ]);
  return { [`knownIssues/${id}`]: issue, ...Object.fromEntries(follows) };
}

function readDemoRow<Row extends { complexId: string }>(context: ServerContext, path: string) {
  return requireRow<Row>(context, DEMO_COMPLEX_ID, path);
}

async function writeDocuments(context: ServerContext, documents: Documents): Promise<void> {
  const entries = Object.entries(documents);
  await Promise.all(entries.map(([path, data]) => writeDemoDocument(context, path, data)));
}

async function writeRequest(context: ServerContext, demo: DemoRequest): Promise<void> {
  const { id, residentId, areaId, title, description, illustrations = [] } = demo;
  const resident = await readDemoRow<Membership>(context, `memberships/${residentId}`);
  const area = await readDemoRow<Area>(context, `areas/${areaId}`);
  const owner = { uploaderId: residentId, kind: 'maintenanceRequests', parentId: id } as const;
  await writeDocuments(context, {
    [`maintenanceRequests/${id}`]: {
      residentId,
      residentTowerId: resident.towerId,
      unit: resident.unit,
      areaId,
      towerId: area.towerId ?? resident.towerId,
      title,
      description,
      priority: demo.priority ?? 'normal',
      assigneeId: demo.assigneeId ?? null,
      photoUrls: await writeDemoImages(context, owner, illustrations),
      ...buildStatusFields(demo),
    },
    ...buildTimeline(demo),
    ...buildKnownIssue(demo),
  });
}

export async function seedMaintenance(context: ServerContext): Promise<void> {
  await Promise.all(DEMO_REQUESTS.map(demo => writeRequest(context, demo)));

  const complex = await readDemoRow<Complex>(context, `complexes/${DEMO_COMPLEX_ID}`);
  const requests = await readRows<MaintenanceRequest>(
    context.firestore.collection('maintenanceRequests').where('complexId', '==', DEMO_COMPLEX_ID),
  );
  await writeDocuments(context, buildInsightDocuments(requests, complex));

  const latestEvent = await readDemoRow<RequestEvent>(context, 'requestEvents/poolHeater_1');
  await handleRequestEvent(context, latestEvent);
}
