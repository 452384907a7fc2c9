import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui';

import { useRunningClass } from './useRunningClass';

/** The way back to the running class. It renders nothing while there is none. */
export function ReturnToClassButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('classMode');
  const runningClass = useRunningClass();
  if (!runningClass?.lesson) return null;
  const path = `/class/${runningClass.lesson.id}`;
  return (
    <Button
      isCompact
      icon={IconPlayerPlayFilled}
      label={t('returnToClass', { groupName: runningClass.group.name })}
      onPress={() => router.navigate(path)}
      style={style}
    />
  );
}
