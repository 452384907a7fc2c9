import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  IconButton,
  ListCard,
  Row,
  runAction,
  Section,
  showToast,
  Text,
  Touchable,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { useGradePresenter } from '@/domains/gradebook/presenter';
import type { Student, StudentNote } from '@/domains/gradebook/schema';
import {
  addStudentNote,
  deleteStudentNote,
  listStudentNotes,
  restoreStudentNote,
  updateStudentNote,
} from '@/domains/gradebook/studentNotes';
import { spacing } from '@/tokens';

import { CommentSheet } from '../CommentSheet';
import { useIsReadOnly } from '../GradebookProvider';

export function StudentNotes({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation('gradebook');
  const database = useDatabase();
  const { presentText } = useGradePresenter();
  const isReadOnly = useIsReadOnly();
  const notes = useLiveQuery(listStudentNotes, student.id);
  const [editedNote, setEditedNote] = useState<StudentNote | 'new' | null>(null);

  function removeNote({ id }: StudentNote): void {
    deleteStudentNote(database, id);
    showToast({
      message: t('student.noteDeleted'),
      onUndo: () => restoreStudentNote(database, id),
    });
  }

  function addNote(text: string): void {
    if (text === '') return;
    const noteId = addStudentNote(database, student.id, text);
    showToast({
      message: t('student.noteSaved'),
      onUndo: () => deleteStudentNote(database, noteId),
    });
  }

  function editNote(note: StudentNote, text: string): void {
    if (text === '') return removeNote(note);
    updateStudentNote(database, note.id, text);
    showToast({
      message: t('student.noteSaved'),
      onUndo: () => updateStudentNote(database, note.id, note.text),
    });
  }

  return (
    <Section
      title={t('student.notes')}
      action={
        isReadOnly
          ? undefined
          : { label: t('student.addNote'), onPress: () => setEditedNote('new') }
      }
    >
      {notes.length === 0 ? (
        <Card>
          <Text variant="secondary" color="textSecondary">
            {t('student.noNotes')}
          </Text>
        </Card>
      ) : (
        <ListCard>
          {notes.map((note) => (
            <Row key={note.id} style={styles.row}>
              <Touchable
                onPress={isReadOnly ? undefined : () => setEditedNote(note)}
                style={styles.note}
              >
                <Text variant="label" color="textSecondary">
                  {formatDate(note.createdAt, 'medium')}
                </Text>
                <Text>{presentText(note.text)}</Text>
              </Touchable>
              {!isReadOnly && (
                <IconButton
                  icon={IconTrash}
                  label={t('student.deleteNote')}
                  onPress={() => runAction(() => removeNote(note))}
                />
              )}
            </Row>
          ))}
        </ListCard>
      )}
      {editedNote && (
        <CommentSheet
          title={student.displayName}
          subtitle={t('student.notes')}
          label={t('student.note')}
          initialText={editedNote === 'new' ? '' : editedNote.text}
          onSave={(text) => (editedNote === 'new' ? addNote(text) : editNote(editedNote, text))}
          onClose={() => setEditedNote(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm },
  note: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
