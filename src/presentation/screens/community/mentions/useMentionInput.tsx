import { useState, type ReactNode } from 'react';
import type { MentionText } from '../../../../domain/mention';
import {
  applyTextChange,
  findMentionQuery,
  insertMention,
  type EditResult,
} from '../../../../domain/mentionInput';
import type { ResidentProfile } from '../../../../domain/resident';
import type { InputProps } from '../../../components/forms/Input';
import { MentionSuggestions } from './MentionSuggestions';
import { useResidentSuggestions } from './useResidentSuggestions';

interface MentionForm {
  values: MentionText;
  isSubmitting: boolean;
  setValues(changes: MentionText): void;
  focusField(name: 'text'): void;
}

interface MentionInput {
  /** Spread after the form's own props for the `text` field. */
  inputProps: Pick<InputProps, 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** Null unless a name is being typed and a neighbor matches it. */
  suggestions: ReactNode;
}

/** Keeps a form's `mentions` in step with its `text`, and suggests neighbors after an "@". */
export function useMentionInput(form: MentionForm): MentionInput {
  // The input owns its cursor, except directly after a pick, which has to move it.
  const [cursor, setCursor] = useState({ index: 0, isControlled: false });
  const [dismissedText, setDismissedText] = useState<string | null>(null);
  const isDismissed = form.values.text === dismissedText;
  const query = isDismissed ? null : findMentionQuery(form.values, cursor.index);
  const profiles = useResidentSuggestions(query?.name ?? null);

  function applyEdit({ cursorIndex, ...content }: EditResult, isControlled: boolean): void {
    // A successful send clears the form, which would lose what was typed in the meantime.
    if (!form.isSubmitting) {
      form.setValues(content);
      setCursor({ index: cursorIndex, isControlled });
    }
  }

  function pickResident(profile: ResidentProfile): void {
    if (query) {
      applyEdit(insertMention(form.values, query, profile), true);
      form.focusField('text');
    }
  }

  return {
    inputProps: {
      selection: cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined,
      onChangeText: text => applyEdit(applyTextChange(form.values, text, cursor.index), false),
      onSelectionChange: ({ nativeEvent }) =>
        setCursor({ index: nativeEvent.selection.start, isControlled: false }),
    },
    suggestions:
      profiles.length > 0 ? (
        <MentionSuggestions
          profiles={profiles}
          onPick={pickResident}
          onDismiss={() => setDismissedText(form.values.text)}
        />
      ) : null,
  };
}
