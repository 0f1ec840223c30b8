import { IconTile } from '../../components/IconTile';
import { Photo } from '../../components/photos/Photo';
import { RADIUS } from '../../constants/layout';
import type { SubjectSummary } from './useSubjectSummary';

export function SubjectThumbnail({ subject, size }: { subject: SubjectSummary; size: number }) {
  const { photoUri, icon, isAvailable } = subject;
  if (!photoUri) {
    return <IconTile icon={icon} tone={isAvailable ? 'info' : 'neutral'} size={size} />;
  }
  return (
    <Photo uri={photoUri} style={{ width: size, height: size, borderRadius: RADIUS.control }} />
  );
}
