import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { use, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { MIN_TARGET_SIZE, spacing, typography } from '@/tokens';

import { AutoScrollContext } from './AutoScrollView';
import { Field, useInputStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useTheme } from './theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** A text input in the app's font and colors, without a frame. */
export function BareInput({ ref, style, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const autoScroll = use(AutoScrollContext);
  const inputRef = useRef<TextInputInstance>(null);
  useImperativeHandle<TextInputInstance | null, TextInputInstance | null>(
    ref,
    () => inputRef.current,
    [],
  );
  return (
    <TextInput
      ref={inputRef}
      onFocus={(event) => {
        autoScroll?.setFocusedInput(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        autoScroll?.setFocusedInput(null);
        onBlur?.(event);
      }}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.6}
      style={[styles.text, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  error,
  fill,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <BareInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.input,
          props.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.input, inputStyles.row, styles.search]}>
      <IconSearch size={19} color={colors.textSecondary} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        style={styles.searchInput}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={IconX} label={t('action.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  search: { paddingRight: 0 },
  searchInput: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE },
});
