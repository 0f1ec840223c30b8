import type { ReactElement } from 'react';
import type { Announcement } from '../../../domain/announcement';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useMemberServices } from '../../providers/contexts';

interface AnnouncementLoaderProps {
  announcementId: string;
  /** The header's title while there is no announcement to show. */
  title: string;
  renderScreen(announcement: Announcement): ReactElement;
}

export function AnnouncementLoader({
  announcementId,
  title,
  renderScreen,
}: AnnouncementLoaderProps) {
  const { announcements } = useMemberServices();
  const document = useLiveDocument(announcements.watchAnnouncement(announcementId));
  return document.row ? (
    renderScreen(document.row)
  ) : (
    <DocumentFallback
      title={title}
      document={document}
      unavailableMessage="The office has removed this announcement."
    />
  );
}
