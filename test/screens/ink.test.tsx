import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { InkCanvas, InkPageView, InkToolbar, useInkEditor } from '@/components/ink';
import { FreezeContext } from '@/components/projection/freeze';
import type { StylusSample } from '@/core/ports/ink';
import { liveInk } from '@/domains/ink/liveInk';
import { addStrokes } from '@/domains/ink/repository';

import { createPages, toPoints } from '../createTestCanvas';
import { createScreenServices, renderComponent } from './renderApp';

const pages = createPages(500);
const firstPage = pages[0]!;
const HIDDEN = { includeHiddenElements: true };

let services: Awaited<ReturnType<typeof createScreenServices>>;
let onRender: jest.Mock;

function Editor(): ReactElement {
  const editor = useInkEditor();
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <Profiler id="editor" onRender={onRender}>
      <InkCanvas
        editor={editor}
        pages={pages}
        layout="continuous"
        pageIndex={pageIndex}
        onPageIndexChange={setPageIndex}
        renderBackground={() => null}
      />
      <InkToolbar editor={editor} hasHistoryButtons />
    </Profiler>
  );
}

async function renderEditor(): Promise<void> {
  await renderComponent(
    services,
    <GestureHandlerRootView>
      <Editor />
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByTestId('ink-canvas'), 'layout', {
    nativeEvent: { layout: { width: 648, height: 900 } },
  });
}

async function sendSample(
  phase: StylusSample['phase'],
  x: number,
  y = 300 + (x % 7),
): Promise<void> {
  const sample = {
    phase,
    x,
    y,
    pressure: 0.4,
    isEraserEnd: false,
    isBarrelButtonPressed: false,
  };
  await fireEvent(screen.getByTestId('stylus-input'), 'samples', [sample]);
}

function addStroke(surfaceId: string): void {
  addStrokes(services.database, surfaceId, [
    { kind: 'pen', color: '#000000', width: 2, points: toPoints(10, 10, 90, 40) },
  ]);
}

beforeEach(async () => {
  services = await createScreenServices();
  onRender = jest.fn();
});

describe('InkCanvas', () => {
  it('renders no component while the pen moves', async () => {
    addStroke(firstPage.id);
    await renderEditor();
    await sendSample('down', 100);
    onRender.mockClear();
    for (let x = 105; x < 500; x += 5) await sendSample('move', x);
    expect(liveInk.getState().outline?.frozenData).toMatch(/^M/);
    expect(onRender).not.toHaveBeenCalled();
    await sendSample('up', 500);
    expect(onRender).toHaveBeenCalled();
  });

  it('renders no component while a selection is dragged', async () => {
    await renderEditor();
    await sendSample('down', 100, 300);
    await sendSample('move', 300, 400);
    await sendSample('up', 300, 400);
    await fireEvent.press(screen.getByRole('switch', { name: 'Lasso' }));
    await sendSample('down', 200, 350);
    await sendSample('up', 200, 350);
    await sendSample('down', 200, 350);
    await sendSample('move', 210, 350);
    onRender.mockClear();
    for (let x = 215; x < 300; x += 5) await sendSample('move', x, 350);
    expect(screen.getByTestId('selection')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });

  it('draws a new stroke in its own layer, leaving earlier ink unchanged', async () => {
    addStroke(firstPage.id);
    await renderEditor();
    const earlierInk = JSON.stringify(screen.getByTestId('committed-ink').toJSON());
    await sendSample('down', 100);
    await sendSample('up', 100);
    const layers = screen.getAllByTestId('committed-ink');
    expect(layers.map((layer) => JSON.stringify(layer.toJSON()) === earlierInk)).toEqual([
      true,
      false,
    ]);
  });

  it('mounts and loads only the pages near the viewport', async () => {
    const selectArrays = jest.spyOn(services.connection, 'selectArrays');
    await renderEditor();
    const strokeQueries = selectArrays.mock.calls.filter(([sql]) => sql.includes('"strokes"'));
    expect(screen.getAllByTestId(/^ink-page-/)).toHaveLength(2);
    expect(strokeQueries).toHaveLength(2);
  });

  it('warns of low storage before a stroke fails', async () => {
    services.files.getAvailableBytes = () => 1_000_000;
    await renderEditor();
    expect(screen.getByText('Storage is almost full')).toBeVisible();
  });
});

describe('InkPageView', () => {
  const createThumbnail = (isFrozen = false): ReactElement => (
    <FreezeContext value={isFrozen ? new Map() : null}>
      <Profiler id="thumbnail" onRender={onRender}>
        <InkPageView page={firstPage} width={90} />
      </Profiler>
    </FreezeContext>
  );

  it('mounts again without a query', async () => {
    addStroke(firstPage.id);
    await (await renderComponent(services, createThumbnail())).unmount();
    const selectArrays = jest.spyOn(services.connection, 'selectArrays');
    await renderComponent(services, createThumbnail());
    expect(screen.getByTestId('committed-ink', HIDDEN)).toBeOnTheScreen();
    expect(selectArrays).not.toHaveBeenCalled();
  });

  it('does not render when another page changes', async () => {
    await renderComponent(services, createThumbnail());
    onRender.mockClear();
    await act(() => addStroke('page-1'));
    expect(onRender).not.toHaveBeenCalled();
  });

  it('shows new strokes only once a freeze ends', async () => {
    await renderComponent(services, createThumbnail(true));
    await act(() => addStroke(firstPage.id));
    expect(screen.queryByTestId('committed-ink', HIDDEN)).toBeNull();
    await screen.rerender(createThumbnail(false));
    expect(screen.getByTestId('committed-ink', HIDDEN)).toBeOnTheScreen();
  });
});
