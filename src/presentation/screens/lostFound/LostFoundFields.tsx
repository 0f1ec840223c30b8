import {
  LOST_FOUND_LIMITS,
  type LostFoundInput,
  type LostFoundKind,
} from '../../../domain/lostFound';
import type { Option } from '../../components/Chips';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Form } from '../../hooks/useForm';
import { DateField } from './DateField';

const KIND_OPTIONS: Option<LostFoundKind>[] = [
  { value: 'lost', label: 'I lost something' },
  { value: 'found', label: 'I found something' },
];

const FIELD_TEXTS: Record<LostFoundKind, Record<'location' | 'date' | 'description', string>> = {
  lost: {
    location: 'Where you last had it',
    date: 'Date lost',
    description: 'Color, brand, anything that helps a neighbor spot it',
  },
  found: {
    location: 'Where you found it',
    date: 'Date found',
    description: 'What it looks like, and where it is now',
  },
};

const FINDER_ADVICE =
  'Keep one identifying detail out of your text and photos. The real owner will know it.';

export function LostFoundFields({ form }: { form: Form<LostFoundInput> }) {
  const { kind, date, photoUris } = form.values;
  const texts = FIELD_TEXTS[kind];
  return (
    <>
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={value => form.setValue('kind', value)}
      />
      {kind === 'found' && <Notice icon="shield" message={FINDER_ADVICE} />}
      <TextField
        {...form.getFieldProps('title')}
        label="Item"
        placeholder="Keys, glove, phone…"
        lengthLimit={LOST_FOUND_LIMITS.maxTitleLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('locationText')}
      />
      <TextField
        {...form.getFieldProps('locationText')}
        label={texts.location}
        placeholder="Lobby, garage, pool…"
        lengthLimit={LOST_FOUND_LIMITS.maxLocationLength}
        returnKeyType="done"
      />
      <DateField
        {...form.getErrorProps('date')}
        label={texts.date}
        date={date}
        onChange={value => form.setValue('date', value)}
      />
      <PhotoField
        hasCover
        uris={photoUris}
        maxCount={LOST_FOUND_LIMITS.maxPhotoCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
      <TextField
        {...form.getFieldProps('description')}
        label="Description"
        annotation="Optional"
        placeholder={texts.description}
        lengthLimit={LOST_FOUND_LIMITS.maxDescriptionLength}
        multiline
      />
    </>
  );
}
