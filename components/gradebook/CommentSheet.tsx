import { useState, type ReactElement } from 'react';

import { FormSheet, TextField } from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';

import { HiddenWhileProjecting } from './masking/HiddenWhileProjecting';

const MAX_COMMENT_LENGTH = 1500;

interface CommentSheetProps {
  title: string;
  subtitle: string;
  label: string;
  initialText: string;
  /** Receives the trimmed text, which may be empty. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits a comment or a note. The text is hidden, and kept, while grades are masked. */
export function CommentSheet({
  label,
  initialText,
  onSave,
  ...props
}: CommentSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const { isMasked } = useGradePresenter();
  const isDirty = text !== initialText;

  function saveText(): void {
    if (isDirty) onSave(text.trim());
    props.onClose();
  }

  return (
    <FormSheet {...props} isDirty={isDirty} onSubmit={saveText}>
      <HiddenWhileProjecting>
        <TextField
          label={label}
          value={text}
          onChangeText={setText}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          autoFocus={!isMasked}
        />
      </HiddenWhileProjecting>
    </FormSheet>
  );
}
