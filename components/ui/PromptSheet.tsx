import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { titleSchema } from '@/core/validation';

import { runAction } from './feedback';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

const promptSchema = z.object({ text: titleSchema });

interface PromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  /** Receives the trimmed text. The sheet closes unless it throws. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Asks for one required line of text, such as a name. */
export function PromptSheet({
  label,
  initialValue = '',
  placeholder,
  onSubmit,
  ...props
}: PromptSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(promptSchema),
    defaultValues: { text: initialValue },
  });
  const submitText = handleSubmit(({ text }) => {
    onSubmit(text);
    props.onClose();
  });
  return (
    <FormSheet {...props} width={440} isDirty={formState.isDirty} onSubmit={submitText}>
      <FormTextField
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => runAction(submitText)}
      />
    </FormSheet>
  );
}
