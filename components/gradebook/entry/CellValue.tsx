import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { isInvalidDraft } from '@/domains/gradebook/entry';
import { useGradePresenter, type PresentedGrade } from '@/domains/gradebook/presenter';

import { GradeText } from '../values/GradeText';
import { useEntryState } from './EntryProvider';

interface CellValueProps {
  grade: PresentedGrade;
  isGuidanceOnly: boolean;
  isSelected: boolean;
}

/** The saved content of a cell, or the draft while it is being typed. */
export function CellValue({ isSelected, ...props }: CellValueProps): ReactElement {
  const { presentText } = useGradePresenter();
  const draft = useEntryState((state) => (isSelected ? state.draft : null));
  if (draft === null) return <GradeText {...props} />;
  return (
    <Text variant="monoStrong" color={isInvalidDraft(draft) ? 'error' : 'primaryText'}>
      {presentText(draft)}
    </Text>
  );
}
