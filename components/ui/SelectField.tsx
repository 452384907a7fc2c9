import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickerField, type FieldProps } from './Field';
import { Menu, useMenuAnchor } from './Menu';
import type { ChoiceProps } from './SegmentedControl';

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

/** One choice from a list of any length, shown in a menu. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  fill,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const items = options.map((option) => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <View ref={anchorRef} collapsable={false} style={fill && { flex: 1 }}>
      <PickerField
        {...field}
        icon={IconChevronDown}
        valueLabel={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('form.choose')}
        onPress={openMenu}
      />
      {isOpen && (
        <Menu title={field.label} items={items} anchorRef={anchorRef} onClose={closeMenu} />
      )}
    </View>
  );
}
