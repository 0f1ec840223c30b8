import {
  getEventTransition,
  type MaintenanceRequest,
  type RequestEvent,
} from '../../../../domain/maintenance';
import { getTransitionLabel, STATUS_LABELS } from '../../../../domain/requestStatus';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { STATUS_APPEARANCE, STILL_BROKEN_BADGE, type Appearance } from '../requestDisplay';
import { TimelineCard } from './TimelineCard';
import { TimelineEntry } from './TimelineEntry';

function getEventAppearance(event: RequestEvent): Appearance & { label?: string } {
  const transition = getEventTransition(event);
  if (transition) {
    return { ...STATUS_APPEARANCE[transition.toStatus], label: getTransitionLabel(transition) };
  }
  return event.isStillBroken ? STILL_BROKEN_BADGE : { icon: 'chat-bubble', tone: 'neutral' };
}

export function EventTimeline({ request }: { request: MaintenanceRequest }) {
  const list = useLiveList(useMemberServices().maintenance.watchEvents(request.id));
  return (
    <TimelineCard
      list={list}
      header={
        <TimelineEntry
          {...STATUS_APPEARANCE.submitted}
          label={STATUS_LABELS.submitted}
          actorId={request.residentId}
          time={request.createdAt}
          isLast={list.isEmpty}
        />
      }
      renderRow={(event, isLast) => (
        <TimelineEntry
          key={event.id}
          {...getEventAppearance(event)}
          actorId={event.actorId}
          time={event.createdAt}
          text={event.text}
          isLast={isLast}
        />
      )}
    />
  );
}
