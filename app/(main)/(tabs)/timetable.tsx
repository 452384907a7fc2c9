import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { TimetableScreen } from '@/components/timetable/TimetableScreen';

export default function TimetableRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <TimetableScreen
      date={z.iso.date().safeParse(date).data}
      onDateChange={(newDate) => router.setParams({ date: newDate })}
    />
  );
}
