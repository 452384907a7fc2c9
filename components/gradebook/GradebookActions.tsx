import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconUpload from '@tabler/icons-react-native/IconUpload';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroupSpreadsheetItems } from '@/components/spreadsheets/menuItems';
import { Button, IconButton, MenuButton, useWindowLayout, type MenuItems } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { joinDetails } from '@/core/text';
import { countStudentsByGroup } from '@/domains/gradebook/students';
import { listCurrentGroups } from '@/domains/school/queries';

import { useIsReadOnly, useStructure, useToday } from './GradebookProvider';
import { useIsWide } from './layout';

export function GroupSwitcher(): ReactElement | null {
  const { t } = useTranslation('gradebook');
  const { group } = useStructure();
  const groups = useLiveQuery(listCurrentGroups, useToday());
  const studentCounts = useLiveQuery(countStudentsByGroup);
  if (groups.every(({ id }) => id === group.id)) return null;
  const items = groups.map(({ id, name, subject, year }) => ({
    label: name,
    description: joinDetails(
      subject.name,
      t('students.count', { count: studentCounts[id] ?? 0 }),
      year.id !== group.year.id && year.name,
    ),
    isSelected: id === group.id,
    onPress: () => router.setParams({ groupId: id }),
  }));
  return <MenuButton icon={IconChevronDown} label={t('group.switch')} items={items} />;
}

interface GradebookActionsProps {
  periodId: string;
  onAddActivity: () => void;
  onEditWeights: () => void;
}

/** The header's buttons. Those that do not fit the window move into the menu. */
export function GradebookActions({
  periodId,
  onAddActivity,
  onEditWeights,
}: GradebookActionsProps): ReactElement {
  const { t } = useTranslation(['gradebook', 'common', 'spreadsheets']);
  const { isTablet } = useWindowLayout();
  const isWide = useIsWide();
  const isReadOnly = useIsReadOnly();
  const groupId = useStructure().group.id;
  const { importItems, exportItems } = useGroupSpreadsheetItems(groupId);
  const meetingAction = {
    label: t('meeting.title'),
    icon: IconUsers,
    onPress: () => router.push({ pathname: '/meeting/[groupId]', params: { groupId, periodId } }),
  };
  const items: MenuItems = [
    !isTablet && meetingAction,
    {
      label: t('students.title'),
      icon: IconListNumbers,
      onPress: () => router.push(`/students/${groupId}`),
    },
    !isReadOnly && { label: t('weights.title'), icon: IconScale, onPress: onEditWeights },
    { label: t('group.rubrics'), icon: IconListCheck, onPress: () => router.push('/rubrics') },
    { label: t('group.exams'), icon: IconFileText, onPress: () => router.push('/exams') },
    ...(isWide || isReadOnly ? [] : importItems),
    ...(isWide ? [] : exportItems),
  ];
  return (
    <>
      {isWide && !isReadOnly && (
        <MenuButton
          variant="outlined"
          icon={IconDownload}
          label={t('spreadsheets:export.importMenu')}
          items={importItems}
        />
      )}
      {isWide && (
        <MenuButton
          variant="outlined"
          icon={IconUpload}
          label={t('spreadsheets:export.exportMenu')}
          items={exportItems}
        />
      )}
      <MenuButton variant="outlined" label={t('common:action.more')} items={items} />
      {isWide && <Button variant="secondary" {...meetingAction} />}
      {isTablet && !isWide && <IconButton variant="outlined" {...meetingAction} />}
      {!isReadOnly && isTablet && (
        <Button icon={IconPlus} label={t('activity.add')} onPress={onAddActivity} />
      )}
      {!isReadOnly && !isTablet && (
        <IconButton
          variant="primary"
          icon={IconPlus}
          label={t('activity.new')}
          onPress={onAddActivity}
        />
      )}
    </>
  );
}
