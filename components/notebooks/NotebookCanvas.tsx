import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InkCanvas, InkToolbar } from '@/components/ink';
import { Column, EmptyState } from '@/components/ui';

import { renderPaper } from './PagePaper';
import type { NotebookSession } from './useNotebookSession';

interface NotebookCanvasProps extends Pick<
  ComponentProps<typeof InkCanvas>,
  'layout' | 'pageIndex' | 'onPageIndexChange' | 'initialView' | 'onViewSettle'
> {
  session: NotebookSession;
  hasHistoryButtons?: boolean;
}

/** The pages of a notebook on their paper, under the floating toolbar. */
export function NotebookCanvas({
  session,
  hasHistoryButtons,
  ...canvasProps
}: NotebookCanvasProps): ReactElement {
  const { t } = useTranslation('notebooks');
  const { pageIds, size, editor, actions, isReadOnly } = session;
  const pages = useMemo(() => pageIds.map((id) => ({ id, ...size })), [pageIds, size]);
  const appendPage = isReadOnly ? undefined : () => actions.insertPage(pageIds.length);
  if (pages.length === 0) {
    return (
      <EmptyState
        icon={IconFilePlus}
        title={t('editor.noPagesTitle')}
        message={t('editor.noPagesMessage')}
        action={appendPage && { label: t('page.add'), onPress: appendPage }}
      />
    );
  }
  return (
    <Column fill>
      <InkCanvas
        {...canvasProps}
        editor={editor}
        pages={pages}
        renderBackground={renderPaper}
        onPullPastEnd={appendPage}
        isReadOnly={isReadOnly}
        hasToolbar={!isReadOnly}
      />
      {!isReadOnly && <InkToolbar editor={editor} hasHistoryButtons={hasHistoryButtons} />}
    </Column>
  );
}
