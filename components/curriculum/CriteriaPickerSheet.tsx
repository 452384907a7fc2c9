import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, runAction, Sheet } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { useCriteria, useOfferedCatalogues } from '@/domains/curriculum/hooks';
import {
  getGroupCurriculum,
  listBlockCriteria,
  setGroupCurriculum,
} from '@/domains/curriculum/repository';
import type { CurriculumBlock } from '@/domains/curriculum/schema';

import { BlockList } from './BlockList';
import { BlockSummary } from './BlockSummary';
import { CatalogueNotice } from './CatalogueNotice';
import { CriterionOptions } from './CriterionOptions';

export interface CriteriaSelectionProps {
  /** Null offers the subjects of every level. */
  groupId: string | null;
  value: readonly string[];
  onChange: (criterionIds: string[]) => void;
  /** Limits the selection to one criterion. */
  isSingle?: boolean;
}

/** Calls `onChange` once, when the sheet closes with a changed selection. */
export function CriteriaPickerSheet({
  groupId,
  value,
  onChange,
  isSingle,
  onClose,
}: CriteriaSelectionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['curriculum', 'common']);
  const database = useDatabase();
  const catalogue = useOfferedCatalogues();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [chosenBlock, setChosenBlock] = useState<CurriculumBlock | null>(null);
  const [isChoosingBlock, setIsChoosingBlock] = useState(false);
  const currentIds = selectedIds ?? value;
  const { criteria: linkedCriteria } = useCriteria([...new Set([...value, ...currentIds])]);
  const curriculum = useLiveQuery(getGroupCurriculum, groupId);
  const block = chosenBlock ?? curriculum.block ?? linkedCriteria[0]?.block ?? null;
  const blockCriteria = useLiveQuery(listBlockCriteria, block?.id ?? null);
  const showsBlocks = catalogue.status === 'ready' && (isChoosingBlock || !block);

  function toggleCriterion(criterionId: string): void {
    if (currentIds.includes(criterionId))
      setSelectedIds(currentIds.filter((id) => id !== criterionId));
    else setSelectedIds(isSingle ? [criterionId] : [...currentIds, criterionId]);
  }

  function chooseBlock(nextBlock: CurriculumBlock): void {
    if (groupId) runAction(() => setGroupCurriculum(database, groupId, nextBlock.id));
    setChosenBlock(nextBlock);
    setIsChoosingBlock(false);
  }

  function saveAndClose(): void {
    runAction(() => {
      if (selectedIds) onChange(selectedIds);
      onClose();
    });
  }

  function renderContent(): ReactElement {
    if (catalogue.status !== 'ready') return <CatalogueNotice {...catalogue} />;
    if (isChoosingBlock || !block) {
      return (
        <BlockList blocks={curriculum.blocks} selectedBlockId={block?.id} onSelect={chooseBlock} />
      );
    }
    return (
      <>
        <BlockSummary block={block} onChange={() => setIsChoosingBlock(true)} />
        <CriterionOptions
          blockCriteria={blockCriteria}
          otherCriteria={linkedCriteria.filter(
            ({ id }) => !blockCriteria.some((own) => own.id === id),
          )}
          selectedIds={currentIds}
          onToggle={toggleCriterion}
        />
      </>
    );
  }

  const subtitle = showsBlocks
    ? t('subject.hint')
    : t('picker.selected', { count: currentIds.length });
  return (
    <Sheet
      title={showsBlocks ? t('subject.title') : t('title')}
      subtitle={catalogue.status === 'ready' ? subtitle : undefined}
      width={720}
      isFullHeight
      onClose={saveAndClose}
      footer={
        isChoosingBlock ? (
          <Button
            fill
            variant="secondary"
            label={t('common:action.back')}
            onPress={() => setIsChoosingBlock(false)}
          />
        ) : (
          <Button fill label={t('common:action.done')} onPress={saveAndClose} />
        )
      }
    >
      {renderContent()}
    </Sheet>
  );
}
