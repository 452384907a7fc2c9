import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListCard,
  ListRow,
  runAction,
  SelectField,
  Sheet,
  showToast,
} from '@/components/ui';
import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { formatGroupTitle } from '@/domains/school/labels';
import { listCurrentGroups } from '@/domains/school/queries';
import { convertIdeaToNote } from '@/domains/tools/ideas';
import type { Idea } from '@/domains/tools/schema';
import { listUnits } from '@/domains/units/queries';

interface UnitNoteSheetProps {
  idea: Idea;
  initialGroupId: string | null;
  onClose: () => void;
}

/** Asks for the unit that receives `idea` as a note. */
export function UnitNoteSheet({ idea, initialGroupId, onClose }: UnitNoteSheetProps): ReactElement {
  const { t } = useTranslation('tools');
  const { clock, database } = useServices();
  const groups = useLiveQuery(listCurrentGroups, toCalendarDate(clock.now()));
  const [groupId, setGroupId] = useState(initialGroupId ?? groups[0]?.id ?? '');
  const units = useLiveQuery(listUnits, groupId);

  function convertIdea(unit: { id: string; title: string }): void {
    convertIdeaToNote(database, idea, unit.id);
    onClose();
    showToast({ message: t('ideas.noteCreated', { title: unit.title }) });
  }

  return (
    <Sheet title={t('ideas.toNote')} subtitle={t('ideas.chooseUnit')} onClose={onClose}>
      {groups.length > 0 && (
        <SelectField
          label={t('group')}
          value={groupId}
          options={groups.map((group) => ({ value: group.id, label: formatGroupTitle(group) }))}
          onChange={setGroupId}
        />
      )}
      {units.length === 0 ? (
        <Banner message={t('ideas.noUnits')} />
      ) : (
        <ListCard>
          {units.map((unit) => (
            <ListRow
              key={unit.id}
              title={unit.title}
              onPress={() => runAction(() => convertIdea(unit))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
