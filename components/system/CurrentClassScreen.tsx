import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { getCurrentLesson } from '@/domains/planner/occurrences';
import { formatClassAnswer } from '@/domains/system/classAnswers';

export function CurrentClassScreen(): ReactElement {
  const { t } = useTranslation('system');
  const nowMs = useCurrentMinute();
  const current = useLiveQuery(getCurrentLesson, nowMs);
  const occurrence = current?.occurrence;
  return (
    <Screen title={t('currentClass.title')} context={formatDate(nowMs, 'full')} hasBackButton>
      <EmptyState
        icon={IconChalkboard}
        accent={occurrence?.group.subject.color ?? 'slate'}
        title={current?.isNow ? current.occurrence.group.name : t('currentClass.free')}
        message={formatClassAnswer(current)}
        action={
          occurrence && {
            label: t('currentClass.openLesson'),
            onPress: () => router.push(`/lesson/${occurrence.key}`),
          }
        }
        secondaryAction={{
          label: t('currentClass.openTimetable'),
          onPress: () => router.dismissTo('/timetable'),
        }}
      />
    </Screen>
  );
}
