import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { BareInput, runAction } from '@/components/ui';

import { useEntry, useEntryState } from './EntryProvider';

/** Stands for one character of the draft, so that the input never holds a grade. */
const PLACEHOLDER_CHARACTER = '•';

const ARROW_OFFSETS: Record<string, [studentOffset: number, activityOffset: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** An invisible input that receives a hardware keyboard without opening the software one. */
export function HardwareKeyboardInput(): ReactElement {
  const { t } = useTranslation('gradebook');
  const entry = useEntry();
  const state = useEntryState((current) => current);
  const inputRef = useRef<TextInputInstance>(null);

  // Pressing a cell or a key can take the focus away.
  useEffect(() => inputRef.current?.focus(), [state]);

  function changeText(text: string): void {
    const draft = entry.state.getState().draft ?? '';
    const typedText = text.replaceAll(PLACEHOLDER_CHARACTER, '');
    entry.setDraft(draft.slice(0, text.length - typedText.length) + typedText);
  }

  function pressKey(key: string): void {
    const offsets = ARROW_OFFSETS[key];
    if (offsets) entry.moveSelection(...offsets);
    else if (key === 'Escape') entry.closeEntry();
    else if (key === 'Backspace' && state.draft === null) entry.deleteCharacter();
  }

  return (
    <BareInput
      ref={inputRef}
      aria-label={t('entry.input')}
      value={PLACEHOLDER_CHARACTER.repeat(state.draft?.length ?? 0)}
      onChangeText={changeText}
      onKeyPress={({ nativeEvent }) => runAction(() => pressKey(nativeEvent.key))}
      onSubmitEditing={() => runAction(entry.selectNext)}
      submitBehavior="submit"
      blurOnSubmit={false}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoComplete="off"
      caretHidden
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
