import { zodResolver } from '@hookform/resolvers/zod';
import IconBold from '@tabler/icons-react-native/IconBold';
import IconHeading from '@tabler/icons-react-native/IconHeading';
import IconItalic from '@tabler/icons-react-native/IconItalic';
import IconList from '@tabler/icons-react-native/IconList';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import {
  FormTextField,
  IconButton,
  Row,
  SegmentedControl,
  TextField,
  type Icon,
} from '@/components/ui';
import { RecordSheet } from '@/components/ui/RecordSheet';
import { useDatabase } from '@/core/services';
import { noteFormSchema } from '@/domains/units/forms';
import {
  toggleFormat,
  type MarkdownFormat,
  type TextSelection,
} from '@/domains/units/markdownEditing';
import { addNoteMaterial, updateMaterial } from '@/domains/units/repository';

import type { MaterialFormProps } from './LinkSheet';
import { MarkdownText } from './MarkdownText';

const formatButtons: { format: MarkdownFormat; icon: Icon }[] = [
  { format: 'heading', icon: IconHeading },
  { format: 'bold', icon: IconBold },
  { format: 'italic', icon: IconItalic },
  { format: 'bulletList', icon: IconList },
  { format: 'numberedList', icon: IconListNumbers },
];

const modes = ['write', 'preview'] as const;

interface MarkdownEditorProps {
  text: string;
  onChange: (text: string) => void;
}

function MarkdownEditor({ text, onChange }: MarkdownEditorProps): ReactElement {
  const { t } = useTranslation('units');
  const inputRef = useRef<TextInputInstance>(null);
  const selectionRef = useRef({ start: text.length, end: text.length });
  const [mode, setMode] = useState<(typeof modes)[number]>('write');
  // The selection is controlled only right after formatting: Android's cursor jumps otherwise.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function applyFormat(format: MarkdownFormat): void {
    const edited = toggleFormat({ text, selection: selectionRef.current }, format);
    selectionRef.current = edited.selection;
    onChange(edited.text);
    setForcedSelection(edited.selection);
    inputRef.current?.focus();
  }

  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <SegmentedControl
          label={t('note.mode')}
          options={modes.map((value) => ({ value, label: t(`note.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Row>
          {formatButtons.map(({ format, icon }) => (
            <IconButton
              key={format}
              icon={icon}
              label={t(`note.${format}`)}
              disabled={mode === 'preview'}
              onPress={() => applyFormat(format)}
            />
          ))}
        </Row>
      </Row>
      {mode === 'write' ? (
        <TextField
          ref={inputRef}
          label={t('note.body')}
          placeholder={t('note.placeholder')}
          multiline
          value={text}
          selection={forcedSelection}
          onChangeText={(newText) => {
            setForcedSelection(undefined);
            onChange(newText);
          }}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
            setForcedSelection(undefined);
          }}
          style={styles.input}
        />
      ) : (
        <View style={styles.preview}>
          <MarkdownText text={text} fontSize={15} />
        </View>
      )}
    </>
  );
}

export function NoteSheet({ unitId, material, onSaved, onClose }: MaterialFormProps): ReactElement {
  const { t } = useTranslation('units');
  const database = useDatabase();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { title: material?.title ?? '', body: material?.body ?? '' },
  });
  const { control } = form;
  const { field: bodyField } = useController({ control, name: 'body' });
  return (
    <RecordSheet
      title={t(material ? 'note.editTitle' : 'note.addTitle')}
      width={680}
      form={form}
      isNew={!material}
      onSave={(note) => {
        if (material) updateMaterial(database, material.id, note);
        else addNoteMaterial(database, unitId, note);
        onSaved?.();
      }}
      onClose={onClose}
    >
      <FormTextField control={control} name="title" label={t('unit.title')} autoFocus={!material} />
      <MarkdownEditor text={bodyField.value} onChange={bodyField.onChange} />
    </RecordSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 240 }, preview: { minHeight: 264 } });
