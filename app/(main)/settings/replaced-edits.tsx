import type { ReactElement } from 'react';

import { StudentDataGuard } from '@/components/gradebook/masking/StudentDataGuard';
import { LostValuesScreen } from '@/components/sync/LostValuesScreen';

export default function ReplacedEditsRoute(): ReactElement {
  return (
    <StudentDataGuard>
      <LostValuesScreen />
    </StudentDataGuard>
  );
}
