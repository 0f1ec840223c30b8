import { useNavigation } from '@react-navigation/native';
import {
  ANNOUNCEMENT_LIMITS,
  announcementInputSchema,
  type AnnouncementInput,
  type Urgency,
} from '../../../domain/announcement';
import { toggleItem } from '../../../domain/arrays';
import { formatCount } from '../../../domain/text';
import { Chip, ChipGroup, type Option } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchRow } from '../../components/ListRow';
import { PhotoField } from '../../components/photos/PhotoField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTowers } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { AnnouncementTextFields } from './AnnouncementTextFields';
import { useAudienceLabel } from './useAudienceLabel';

const INITIAL_VALUES: AnnouncementInput = {
  title: '',
  body: '',
  urgency: 'normal',
  towerIds: [],
  photoUris: [],
  pinned: false,
};

const URGENCY_OPTIONS: Option<Urgency>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'urgent', label: 'Urgent' },
];

const URGENCY_HINTS: Record<Urgency, string> = {
  normal: 'Notifies residents who have announcements turned on.',
  urgent: "Notifies everyone you send it to, with a red banner until it's read.",
};

export function AnnouncementFormScreen() {
  const { goBack } = useNavigation();
  const { announcements } = useMemberServices();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const towers = useTowers();
  const getAudienceLabel = useAudienceLabel();
  const audienceRequest = useRequest();

  async function confirmUrgentAlert(towerIds: string[], sendInput: () => unknown): Promise<void> {
    const audienceSize = await announcements.countAudience(towerIds);
    confirmAction({
      title: `Alert ${formatCount(audienceSize, 'resident')}?`,
      message: `${getAudienceLabel(towerIds)} will get this right now. Nobody can silence it.`,
      confirmLabel: 'Send urgent alert',
      isDestructive: true,
      onConfirm: async () => sendInput(),
    });
  }

  const form = useForm({
    draftKey: 'announcement',
    initialValues: INITIAL_VALUES,
    schema: announcementInputSchema,
    onBeforeSubmit: (input, sendInput) =>
      input.urgency === 'urgent'
        ? audienceRequest.runRequest(() => confirmUrgentAlert(input.towerIds, sendInput))
        : sendInput(),
    onSubmit: (input, id) => announcements.publishAnnouncement(id, input),
    onSuccess: input => {
      showToast(input.urgency === 'urgent' ? 'Urgent alert sent' : 'Announcement published');
      goBack();
    },
  });
  const { urgency, towerIds, pinned, photoUris } = form.values;

  return (
    <FormScreen
      title="New announcement"
      form={form}
      submitLabel="Publish"
      isLoading={audienceRequest.isRunning}
    >
      <AnnouncementTextFields form={form} />
      <Field label="Urgency" hint={URGENCY_HINTS[urgency]}>
        <SegmentedControl
          options={URGENCY_OPTIONS}
          value={urgency}
          onChange={value => form.setValue('urgency', value)}
        />
      </Field>
      <Field label="Send to" {...form.getErrorProps('towerIds')}>
        <ChipGroup>
          <Chip
            role="checkbox"
            label="All towers"
            isSelected={towerIds.length === 0}
            onPress={() => form.setValue('towerIds', [])}
          />
          {towers.map(tower => (
            <Chip
              key={tower.id}
              role="checkbox"
              label={tower.name}
              isSelected={towerIds.includes(tower.id)}
              onPress={() => form.setValue('towerIds', toggleItem(towerIds, tower.id))}
            />
          ))}
        </ChipGroup>
      </Field>
      <PhotoField
        uris={photoUris}
        maxCount={ANNOUNCEMENT_LIMITS.maxImageCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
      <SwitchRow
        icon="push-pin"
        title="Pin to the top"
        value={pinned}
        onChange={value => form.setValue('pinned', value)}
      />
    </FormScreen>
  );
}
