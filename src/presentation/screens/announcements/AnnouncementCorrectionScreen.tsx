import { useNavigation } from '@react-navigation/native';
import {
  ANNOUNCEMENT_LIMITS,
  correctionInputSchema,
  type Announcement,
} from '../../../domain/announcement';
import { FormScreen } from '../../components/forms/FormScreen';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { AnnouncementLoader } from './AnnouncementLoader';
import { AnnouncementTextFields } from './AnnouncementTextFields';

const TITLE = 'Correct announcement';

function CorrectionForm({ announcement }: { announcement: Announcement }) {
  const { id, title, body, imageUrls } = announcement;
  const { goBack } = useNavigation();
  const { announcements } = useMemberServices();
  const showToast = useToast();
  const form = useForm({
    initialValues: { title, body, photoUris: imageUrls },
    schema: correctionInputSchema,
    onSubmit: input => announcements.correctAnnouncement(id, input),
    onSuccess: () => {
      showToast('Correction saved');
      goBack();
    },
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save correction">
      <Notice message="Residents will see it marked as corrected, but won't be notified again." />
      <AnnouncementTextFields form={form} />
      <PhotoField
        uris={form.values.photoUris}
        maxCount={ANNOUNCEMENT_LIMITS.maxImageCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
    </FormScreen>
  );
}

export function AnnouncementCorrectionScreen() {
  const { announcementId } = useRouteParams<'AnnouncementCorrection'>();
  return (
    <AnnouncementLoader
      announcementId={announcementId}
      title={TITLE}
      renderScreen={announcement => <CorrectionForm announcement={announcement} />}
    />
  );
}
