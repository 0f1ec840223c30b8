import { Badge, type BadgeProps } from '../../../components/Badge';
import { Row } from '../../../components/Stack';

export function ApplicantNotes({ notes }: { notes: BadgeProps[] }) {
  if (notes.length === 0) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {notes.map(note => (
        <Badge key={note.label} {...note} />
      ))}
    </Row>
  );
}
