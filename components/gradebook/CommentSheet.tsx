import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';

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

/** Edits a comment or a note. While grades are masked, a masked field appends to the hidden text. */
export function CommentSheet({
  label,
  initialText,
  onSave,
  ...props
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const { isMasked } = useGradePresenter();
  const [{ text, maskedText }, setDraft] = useState({ text: initialText, maskedText: '' });
  const fullText = [text, maskedText].filter(Boolean).join('\n');
  const isDirty = fullText !== initialText;

  function saveText(): void {
    if (isDirty) onSave(fullText.trim());
    props.onClose();
  }

  return (
    <FormSheet {...props} isDirty={isDirty} onSubmit={saveText}>
      {isMasked ? (
        <TextField
          key="masked"
          label={label}
          hint={t('masking.commentHint')}
          value={maskedText}
          onChangeText={(value) => setDraft({ text, maskedText: value })}
          maxLength={MAX_COMMENT_LENGTH}
          secureTextEntry
          autoComplete="off"
          autoFocus
        />
      ) : (
        <TextField
          label={label}
          value={fullText}
          onChangeText={(value) => setDraft({ text: value, maskedText: '' })}
          maxLength={Math.max(MAX_COMMENT_LENGTH, fullText.length)}
          multiline
          autoFocus
        />
      )}
    </FormSheet>
  );
}
