import { ANNOUNCEMENT_LIMITS, type CorrectionInput } from '../../../domain/announcement';
import { TextField } from '../../components/forms/TextField';
import type { Form } from '../../hooks/useForm';

interface AnnouncementTextFieldsProps {
  form: Pick<Form<CorrectionInput>, 'getFieldProps' | 'focusField'>;
}

export function AnnouncementTextFields({ form }: AnnouncementTextFieldsProps) {
  return (
    <>
      <TextField
        {...form.getFieldProps('title')}
        label="Title"
        lengthLimit={ANNOUNCEMENT_LIMITS.maxTitleLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('body')}
      />
      <TextField
        {...form.getFieldProps('body')}
        label="Message"
        placeholder="What is happening, when, and what residents should do"
        lengthLimit={ANNOUNCEMENT_LIMITS.maxBodyLength}
        multiline
      />
    </>
  );
}
