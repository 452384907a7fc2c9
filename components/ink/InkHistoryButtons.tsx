import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton, runAction } from '@/components/ui';
import type { InkEditor } from '@/domains/ink/editor';

import { useHasUnsavedInk } from './hooks';

export function InkHistoryButtons({ editor }: { editor: InkEditor }): ReactElement {
  const { t } = useTranslation(['ink', 'common']);
  const canUndo = useStore(editor.history.state, ({ undoSteps }) => undoSteps.length > 0);
  const canRedo = useStore(editor.history.state, ({ redoSteps }) => redoSteps.length > 0);
  const hasUnsavedInk = useHasUnsavedInk();
  return (
    <>
      <IconButton
        icon={IconArrowBackUp}
        label={t('common:action.undo')}
        disabled={!canUndo && !hasUnsavedInk}
        onPress={() => runAction(editor.undo)}
      />
      <IconButton
        icon={IconArrowForwardUp}
        label={t('redo')}
        disabled={!canRedo}
        onPress={() => runAction(editor.redo)}
      />
    </>
  );
}
