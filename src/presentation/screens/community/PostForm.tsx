import { POST_LIMITS, type PostInput } from '../../../domain/post';
import { ChipGroup, ChipOptions } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import type { Form } from '../../hooks/useForm';
import { CATEGORY_OPTIONS } from './categoryOptions';
import { getMentionHint } from './mentions/getMentionHint';
import { useMentionInput } from './mentions/useMentionInput';

interface PostFormProps {
  title: string;
  submitLabel: string;
  form: Form<PostInput>;
}

export function PostForm({ title, submitLabel, form }: PostFormProps) {
  const { inputProps, suggestions } = useMentionInput(form);
  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel} footer={suggestions}>
      <TextField
        {...form.getFieldProps('text')}
        {...inputProps}
        label="Your post"
        placeholder="Share an update or ask a question"
        hint={getMentionHint(form.values.mentions)}
        lengthLimit={POST_LIMITS.maxTextLength}
        multiline
        autoFocus
      />
      <Field label="Category">
        <ChipGroup>
          <ChipOptions
            options={CATEGORY_OPTIONS}
            value={form.values.category}
            onChange={category => form.setValue('category', category)}
          />
        </ChipGroup>
      </Field>
      <PhotoField
        {...form.getErrorProps('photoUris')}
        uris={form.values.photoUris}
        maxCount={POST_LIMITS.maxImageCount}
        onChange={uris => form.setValue('photoUris', uris)}
      />
    </FormScreen>
  );
}
