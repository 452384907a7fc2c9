import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialIcon } from '@/components/materials/MaterialIcon';
import {
  Field,
  FormSheet,
  ListCard,
  ListRow,
  navigateBack,
  runAfterDismissal,
  showToast,
  TextField,
} from '@/components/ui';
import { useDatabase } from '@/core/services';
import { endClass } from '@/domains/classMode/classSession';
import type { ClassPosition } from '@/domains/classMode/position';
import { stopProjecting } from '@/domains/projection/audienceStore';

interface EndClassSheetProps {
  lessonId: string;
  position: ClassPosition | null;
  initialNote: string;
  onClose: () => void;
}

export function EndClassSheet({
  lessonId,
  position,
  initialNote,
  onClose,
}: EndClassSheetProps): ReactElement {
  const { t } = useTranslation(['classMode', 'units']);
  const database = useDatabase();
  const [note, setNote] = useState(initialNote);

  function submitEnd(): void {
    endClass(database, lessonId, position, note);
    stopProjecting();
    onClose();
    runAfterDismissal(navigateBack);
    showToast({ message: t('end.done') });
  }

  return (
    <FormSheet
      title={t('end.title')}
      submitLabel={t('end.confirm')}
      width={460}
      isDirty={note !== initialNote}
      onSubmit={submitEnd}
      onClose={onClose}
    >
      {position && (
        <Field label={t('end.position')}>
          <ListCard>
            <ListRow
              title={position.material.title}
              subtitle={
                position.pageIndex > 0
                  ? t('units:viewer.page', { number: position.pageIndex + 1 })
                  : t(`units:kind.${position.material.kind}`)
              }
              leading={<MaterialIcon kind={position.material.kind} />}
            />
          </ListCard>
        </Field>
      )}
      <TextField
        label={t('end.note')}
        placeholder={t('end.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        multiline
      />
    </FormSheet>
  );
}
