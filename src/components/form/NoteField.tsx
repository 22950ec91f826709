import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useLocalization } from '../../hooks/useLocalization';
import type { FieldBinding } from '../../types/field.type';
import { CollapsibleRow } from '../CollapsibleRow';
import { TextBox } from './TextBox';

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output>;

/** A row of a `ListCard`. It starts expanded when there is a note. */
export function NoteField<Input extends FieldValues, Output>({
  control,
  name,
}: Props<Input, Output>): ReactElement {
  const { t } = useLocalization();
  const { field, fieldState } = useController({ control, name });
  const hasNote = !!field.value;
  const [hadNoteInitially] = useState(hasNote);

  return (
    <CollapsibleRow
      icon="note-text-outline"
      title={t(hasNote ? 'common.notes' : 'common.form.addNote')}
      isInitiallyExpanded={hadNoteInitially}
      hasError={fieldState.invalid}
    >
      <TextBox
        label={t('common.notes')}
        isLabelHidden
        multiline
        autoFocus={!hadNoteInitially}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </CollapsibleRow>
  );
}
