import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from './FormSheet';
import type { SheetProps } from './Sheet';

interface RecordSheetProps<Values extends FieldValues, Output> extends Omit<SheetProps, 'footer'> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Labels the button Create instead of Save. */
  isNew?: boolean;
  /** Replaces either label. */
  submitLabel?: string;
  /** Receives the values that the form's schema returns. The sheet closes unless it throws. */
  onSave: (values: Output) => void;
}

/** A `FormSheet` that creates or edits one record with a react-hook-form form. */
export function RecordSheet<Values extends FieldValues, Output>({
  form,
  isNew,
  submitLabel,
  onSave,
  ...props
}: RecordSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const submitRecord = form.handleSubmit((values) => {
    onSave(values);
    props.onClose();
  });
  return (
    <FormSheet
      {...props}
      submitLabel={submitLabel ?? t(isNew ? 'action.create' : 'action.save')}
      isDirty={isDirty}
      onSubmit={submitRecord}
    />
  );
}
