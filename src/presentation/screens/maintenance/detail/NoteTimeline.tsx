import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { TimelineCard } from './TimelineCard';
import { TimelineEntry } from './TimelineEntry';

export function NoteTimeline({ requestId }: { requestId: string }) {
  const list = useLiveList(useMemberServices().maintenance.watchNotes(requestId));
  return (
    <>
      <Notice tone="warning" icon="lock" message="Only managers can read these notes." />
      <TimelineCard
        list={list}
        header={
          list.isEmpty && (
            <Text isSecondary>No notes yet. Keep quotes, vendors and reminders here.</Text>
          )
        }
        renderRow={(note, isLast) => (
          <TimelineEntry
            key={note.id}
            icon="lock"
            tone="warning"
            actorId={note.authorId}
            time={note.createdAt}
            text={note.text}
            isLast={isLast}
          />
        )}
      />
    </>
  );
}
