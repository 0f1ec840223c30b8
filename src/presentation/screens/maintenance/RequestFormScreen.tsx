import { StackActions, useNavigation } from '@react-navigation/native';
import {
  defineRequestInput,
  PRIORITIES,
  PRIORITY_LABELS,
  REQUEST_LIMITS,
  type Priority,
  type RequestInput,
} from '../../../domain/maintenance';
import type { Area } from '../../../domain/property';
import { ChipGroup, ChipOptions } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { ListPlaceholder } from '../../components/states/ListPlaceholder';
import { useComplex, useMember, useMembership } from '../../hooks/useAccount';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { AreaIssues } from './knownIssues/AreaIssues';
import { useAreas } from './useAreas';

const TITLE = 'New request';

const INITIAL_VALUES: RequestInput = {
  areaId: '',
  title: '',
  description: '',
  priority: 'normal',
  photoUris: [],
};

const PRIORITY_OPTIONS = PRIORITIES.map(value => ({ value, label: PRIORITY_LABELS[value] }));

const PRIORITY_HINTS: Record<Priority, string> = {
  low: 'It can wait for the next routine visit.',
  normal: 'It needs fixing, but nobody is at risk.',
  high: "It's unsafe, or many people can't do without it.",
};

function EmergencyNotice() {
  const { emergencyPhone, officePhone } = useComplex();
  const callPhone = useCallPhone();
  const phone = emergencyPhone ?? officePhone;
  const label = emergencyPhone ? 'Call the emergency number' : 'Call the office';
  return (
    <Notice
      tone="warning"
      icon="phone-in-talk"
      message="A flood, a gas smell or someone trapped? Don't wait for a reply here."
      action={phone ? { label, onPress: () => callPhone(phone) } : undefined}
    />
  );
}

function RequestForm({ areas }: { areas: Area[] }) {
  const navigation = useNavigation();
  const { maintenance } = useMemberServices();
  const reporter = useMembership();
  const showToast = useToast();
  const form = useForm({
    draftKey: 'request',
    initialValues: { ...INITIAL_VALUES, ...useRouteParams<'RequestForm'>() },
    schema: defineRequestInput(areas),
    onSubmit: (input, id) => maintenance.submitRequest(id, input, { areas, reporter }),
    onSuccess: () => {
      showToast('Request sent to the office');
      navigation.goBack();
    },
  });
  const { areaId, title, description, priority, photoUris } = form.values;

  function openKnownIssue(knownIssueId: string): void {
    // Text and photos stay as a draft, in case they describe another problem.
    if (!title && !description && photoUris.length === 0) {
      form.resetForm();
    }
    navigation.dispatch(StackActions.replace('KnownIssueDetail', { knownIssueId }));
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Send request">
      <EmergencyNotice />
      <Field label="Area" {...form.getErrorProps('areaId')}>
        <ChipGroup>
          <ChipOptions
            options={areas.map(area => ({ value: area.id, label: area.name }))}
            value={areaId}
            onChange={value => form.setValue('areaId', value)}
          />
        </ChipGroup>
      </Field>
      {areaId ? <AreaIssues areaId={areaId} onFollowed={openKnownIssue} /> : null}
      <TextField
        {...form.getFieldProps('title')}
        label="Title"
        placeholder="What needs fixing?"
        lengthLimit={REQUEST_LIMITS.maxTitleLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('description')}
      />
      <TextField
        {...form.getFieldProps('description')}
        label="Description"
        placeholder="Where exactly, and since when?"
        hint="Only you and the office can see this request."
        lengthLimit={REQUEST_LIMITS.maxDescriptionLength}
        multiline
      />
      <Field label="Priority" hint={PRIORITY_HINTS[priority]}>
        <SegmentedControl
          options={PRIORITY_OPTIONS}
          value={priority}
          onChange={value => form.setValue('priority', value)}
        />
      </Field>
      <PhotoField
        uris={photoUris}
        maxCount={REQUEST_LIMITS.maxPhotoCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
    </FormScreen>
  );
}

function NoAreasPrompt() {
  const { navigate } = useNavigation();
  const openProperty = () => navigate('Management', { section: 'property' });
  return useMember().isManager ? (
    <EmptyState
      icon="place"
      title="Add an area first"
      message="Each request belongs to an area, such as the gym or a lobby."
      action={{ label: 'Add areas', icon: 'add', onPress: openProperty }}
    />
  ) : (
    <EmptyState
      icon="place"
      title="Ask management to add areas"
      message="Each request belongs to an area, such as the gym or a lobby, and there are none yet."
    />
  );
}

export function RequestFormScreen() {
  const list = useAreas();
  const activeAreas = list.rows.filter(area => area.active);
  if (activeAreas.length > 0) {
    return <RequestForm areas={activeAreas} />;
  }
  return (
    <Screen header={<Header title={TITLE} leading="close" />}>
      <ScrollContent>
        <EmergencyNotice />
        {list.status === 'ready' ? <NoAreasPrompt /> : <ListPlaceholder list={list} />}
      </ScrollContent>
    </Screen>
  );
}
