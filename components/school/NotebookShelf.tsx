import type { ReactElement } from 'react';

import { useGrid } from '@/components/notebooks/grid';
import { NotebookTile } from '@/components/notebooks/NotebookTile';
import { Row } from '@/components/ui';
import type { NotebookSummary } from '@/domains/notebooks/queries';
import { spacing } from '@/tokens';

const MIN_TILE_WIDTH = 90;

interface NotebookShelfProps {
  notebooks: NotebookSummary[];
  /** Shows only the notebooks that fit in one row. */
  isSingleRow?: boolean;
}

export function NotebookShelf({ notebooks, isSingleRow }: NotebookShelfProps): ReactElement {
  const { columnCount, cellWidth, onLayout } = useGrid(MIN_TILE_WIDTH, spacing.lg);
  return (
    <Row gap="lg" align="flex-start" wrap onLayout={onLayout}>
      {notebooks.slice(0, isSingleRow ? columnCount : undefined).map((notebook) => (
        <NotebookTile key={notebook.id} notebook={notebook} width={cellWidth} />
      ))}
    </Row>
  );
}
