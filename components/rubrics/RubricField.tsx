import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Menu, PickerField, useMenuAnchor } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getRubric, listRubrics } from '@/domains/rubrics/repository';

import { RubricSheet } from './form/RubricSheet';

interface RubricFieldProps {
  value: string | null;
  onChange: (rubricId: string | null) => void;
  /** The group whose criteria a new rubric is offered first. */
  groupId?: string | null;
}

/** Chooses an activity's rubric, or creates one. */
export function RubricField({ value, onChange, groupId }: RubricFieldProps): ReactElement {
  const { t } = useTranslation('rubrics');
  const { anchorRef, isOpen, openMenu, closeMenu } = useMenuAnchor();
  const [isCreating, setIsCreating] = useState(false);
  const selectedRubric = useLiveQuery(getRubric, value ?? '');
  const items = [
    { label: t('none'), isSelected: value === null, onPress: () => onChange(null) },
    ...useLiveQuery(listRubrics).map(({ id, title }) => ({
      label: title,
      isSelected: id === value,
      onPress: () => onChange(id),
    })),
    { label: t('new'), icon: IconPlus, onPress: () => setIsCreating(true) },
  ];
  return (
    <View ref={anchorRef} collapsable={false}>
      <PickerField
        label={t('rubric')}
        icon={IconChevronDown}
        valueLabel={selectedRubric?.title}
        placeholder={t('none')}
        onPress={openMenu}
      />
      {isOpen && (
        <Menu title={t('rubric')} items={items} anchorRef={anchorRef} onClose={closeMenu} />
      )}
      {isCreating && (
        <RubricSheet groupId={groupId} onSaved={onChange} onClose={() => setIsCreating(false)} />
      )}
    </View>
  );
}
