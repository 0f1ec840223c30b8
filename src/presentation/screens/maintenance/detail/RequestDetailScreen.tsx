import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { MaintenanceRequest } from '../../../../domain/maintenance';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { SectionTitle } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { DocumentFallback } from '../../../components/states/DocumentFallback';
import { useMember } from '../../../hooks/useAccount';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useViewedTarget } from '../../../hooks/useViewedTarget';
import { useRouteParams } from '../../../navigation/types';
import { useMemberServices } from '../../../providers/contexts';
import { EventTimeline } from './EventTimeline';
import { ManagerSection } from './ManagerSection';
import { NoteTimeline } from './NoteTimeline';
import { ReporterActions } from './ReporterActions';
import { RequestComposer, type Thread } from './RequestComposer';
import { RequestOverview } from './RequestOverview';

const TITLE = 'Request';

const THREAD_OPTIONS: { value: Thread; label: string }[] = [
  { value: 'events', label: 'Timeline' },
  { value: 'notes', label: 'Internal notes' },
];

function RequestDetail({ request }: { request: MaintenanceRequest }) {
  const { userId, isManager } = useMember();
  const [thread, setThread] = useState<Thread>('events');
  const scrollView = useRef<ScrollView>(null);
  const isEntryPending = useRef(false);
  const isMotionReduced = useReducedMotion();

  /** A sent entry arrives from the server, before or after the send resolves. */
  function revealPendingEntry(): void {
    if (isEntryPending.current) {
      isEntryPending.current = false;
      requestAnimationFrame(() => scrollView.current?.scrollToEnd({ animated: !isMotionReduced }));
    }
  }

  return (
    <Screen
      header={<Header title={TITLE} />}
      footer={
        <RequestComposer
          key={thread}
          thread={thread}
          requestId={request.id}
          onSend={() => {
            isEntryPending.current = true;
          }}
        />
      }
    >
      <ScrollContent ref={scrollView}>
        <RequestOverview request={request} />
        {request.residentId === userId && <ReporterActions request={request} />}
        {isManager && <ManagerSection request={request} />}
        <Column gap="sm" onLayout={revealPendingEntry}>
          {isManager ? (
            <SegmentedControl options={THREAD_OPTIONS} value={thread} onChange={setThread} />
          ) : (
            <SectionTitle>Timeline</SectionTitle>
          )}
          {thread === 'events' ? (
            <EventTimeline request={request} />
          ) : (
            <NoteTimeline requestId={request.id} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

export function RequestDetailScreen() {
  const { requestId } = useRouteParams<'RequestDetail'>();
  const document = useLiveDocument(useMemberServices().maintenance.watchRequest(requestId));
  useViewedTarget(requestId);
  return document.row ? (
    <RequestDetail request={document.row} />
  ) : (
    <DocumentFallback
      title={TITLE}
      document={document}
      unavailableMessage="Only the office and the resident who sent a request can open it."
    />
  );
}
