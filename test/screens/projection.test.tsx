import { act, fireEvent, screen } from '@testing-library/react-native';

import { MaterialPane } from '@/components/materials/MaterialPane';
import { Audience } from '@/components/projection/Audience';
import { getAttachmentUri } from '@/core/files';
import * as audience from '@/domains/projection/audienceStore';
import { startTimer } from '@/domains/timer/timer';
import { addMarbles } from '@/domains/tools/jar';
import { addMaterial, addNoteMaterial, updateMaterial } from '@/domains/units/repository';

import { addFiles, createUnitFixture, findMaterial } from '../fixtures/units';
import { createScreenServices, renderComponent } from './renderApp';

async function createFixture() {
  const services = await createScreenServices();
  return { ...(await createUnitFixture(services)), services };
}

function projectContent(services, content: audience.AudienceContent) {
  audience.setOfferedContent(content);
  audience.startProjecting();
  return renderComponent(services, <Audience />);
}

/** Renders the teacher's view of the material, followed by the projector's. */
function renderBothViews(services, material) {
  audience.setOfferedContent({ kind: 'material', materialId: material.id, pageIndex: 0 });
  audience.startProjecting();
  return renderComponent(
    services,
    <>
      <MaterialPane
        material={material}
        pageIndex={0}
        onPageIndexChange={jest.fn()}
        onPageCountChange={jest.fn()}
      />
      <Audience />
    </>,
  );
}

afterEach(() => jest.useRealTimers());

describe('projection: freeze', () => {
  it('holds the marble count until it is released', async () => {
    const { services, database, group } = await createFixture();
    await projectContent(services, { kind: 'tool', tool: 'jar', groupId: group.id });
    await act(audience.toggleFreeze);

    await act(() => addMarbles(database, group.id, 3));
    expect(screen.getByTestId('marble-count')).toHaveTextContent('0');

    await act(audience.toggleFreeze);
    expect(screen.getByTestId('marble-count')).toHaveTextContent('3');
  });

  it('holds the digits of a running timer', async () => {
    const { services } = await createFixture();
    jest.useFakeTimers();
    await projectContent(services, { kind: 'tool', tool: 'timer', groupId: null });
    await act(() => startTimer(services));
    await act(audience.toggleFreeze);

    services.clock.advance(3000);
    await act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  it('keeps its picture when the display is plugged in again', async () => {
    const { services, database, group } = await createFixture();
    await projectContent(services, { kind: 'tool', tool: 'jar', groupId: group.id });
    await act(audience.toggleFreeze);
    await screen.unmount();

    addMarbles(database, group.id, 3);
    await renderComponent(services, <Audience />);

    expect(screen.getByTestId('marble-count')).toHaveTextContent('0');
  });

  it('holds back an edit of the note', async () => {
    const { services, database, unitId } = await createFixture();
    const materialId = addNoteMaterial(database, unitId, { title: 'Quiz', body: 'Question' });
    await projectContent(services, { kind: 'material', materialId, pageIndex: 0 });
    await fireEvent(screen.getByTestId('sized-view'), 'layout', {
      nativeEvent: { layout: { width: 1280, height: 720 } },
    });
    await act(audience.toggleFreeze);

    await act(() => updateMaterial(database, materialId, { body: 'Answer' }));

    expect(screen.getByText('Question')).toBeOnTheScreen();
  });
});

describe('projection: a link', () => {
  async function renderLink() {
    const { services, database, unitId } = await createFixture();
    addMaterial(database, unitId, { kind: 'link', title: 'Applet', url: 'http://127.0.0.1/' });
    await renderBothViews(services, findMaterial(database, unitId, 'link'));
    const [teacherView, audienceView] = screen.getAllByTestId('web-page-view');
    return { teacherView, audienceView };
  }

  it('follows the address', async () => {
    const { teacherView, audienceView } = await renderLink();
    await fireEvent(teacherView, 'load', 'http://127.0.0.1/next');
    expect(audienceView.props.url).toBe('http://127.0.0.1/next');
  });

  it.each([
    [500, 0.25],
    [-40, 0],
    [2040, 1],
  ])('follows an offset of %d dp as scrollFraction %d', async (y, expectedFraction) => {
    const { teacherView, audienceView } = await renderLink();

    await act(() =>
      teacherView.props.onScroll({
        contentOffset: { y },
        contentSize: { height: 2600 },
        layoutMeasurement: { height: 600 },
      }),
    );

    expect(audienceView.props.scrollFraction).toBe(expectedFraction);
  });
});

it('projection: a video has controls for the teacher only', async () => {
  const { services, database, files, unitId } = await createFixture();
  await addFiles(services, unitId, { 'Clip.mp4': Uint8Array.of(1) });
  const material = findMaterial(database, unitId, 'video');
  const uri = files.getSourceUri(getAttachmentUri(files, material.filePath!));

  await renderBothViews(services, material);

  expect(screen.getAllByTestId('video-view').map(({ props }) => props)).toMatchObject([
    { uri, isPassive: false },
    { uri, isPassive: true },
  ]);
});
