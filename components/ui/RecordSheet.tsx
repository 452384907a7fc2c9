import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from './FormSheet';
import type { SheetProps } from './Sheet';

interface RecordSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'footer'> {
  form: UseFormReturn<Values>;
  /** False when the sheet edits a stored record. */
  isNew: boolean;
  /** Receives valid values. The sheet closes unless it throws. */
  onSave: (values: Values) => void;
}

/** A `FormSheet` that creates or edits one record with a react-hook-form form. */
export function RecordSheet<Values extends FieldValues>({
  form,
  isNew,
  onSave,
  ...props
}: RecordSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const submitRecord = form.handleSubmit((values) => {
    onSave(values);
    props.onClose();
  });
  return (
    <FormSheet
      {...props}
      submitLabel={t(isNew ? 'action.create' : 'action.save')}
      isDirty={isDirty}
      onSubmit={submitRecord}
    />
  );
}
