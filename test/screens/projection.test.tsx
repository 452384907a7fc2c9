import { act, fireEvent, screen } from '@testing-library/react-native';

import { Audience } from '@/components/projection/Audience';
import * as audience from '@/domains/projection/audienceStore';
import { startTimer } from '@/domains/timer/timer';
import { addMarbles } from '@/domains/tools/jar';
import { addMaterial, addNoteMaterial, updateMaterial } from '@/domains/units/repository';

import { addFiles, createUnitFixture, findMaterial } from '../fixtures/units';
import { createScreenServices, renderApp, renderComponent } from './renderApp';

async function createFixture() {
  const services = await createScreenServices();
  return { ...(await createUnitFixture(services)), services };
}

function projectContent(services, content: audience.AudienceContent) {
  audience.setOfferedContent(content);
  audience.startProjecting();
  return renderComponent(services, <Audience />);
}

/** Projects a material from its viewer, and returns the native view of each display. */
async function renderBothViews(services, materialId: string, testID: string) {
  await renderApp(services, `/material/${materialId}`);
  const teacherView = screen.getByTestId(testID);
  await act(audience.startProjecting);
  await renderComponent(services, <Audience />);
  return { teacherView, audienceView: screen.getByTestId(testID) };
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
    const link = { kind: 'link', title: 'Applet', url: 'http://127.0.0.1/' } as const;
    return renderBothViews(services, addMaterial(database, unitId, link), 'web-page-view');
  }

  it('follows the address', async () => {
    const { teacherView, audienceView } = await renderLink();
    await act(() => teacherView.props.onLoad('http://127.0.0.1/next'));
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

describe('projection: a video', () => {
  async function renderVideo() {
    const { services, database, unitId } = await createFixture();
    await addFiles(services, unitId, { 'Clip.mp4': Uint8Array.of(1) });
    const materialId = findMaterial(database, unitId, 'video').id;
    const views = await renderBothViews(services, materialId, 'video-view');
    await act(() => views.teacherView.props.onPlaybackChange({ isPlaying: true, positionSec: 12 }));
    return views;
  }

  it('has controls for the teacher only', async () => {
    const { teacherView, audienceView } = await renderVideo();
    expect(teacherView.props).toMatchObject({
      uri: expect.stringMatching(/\.mp4$/),
      isPassive: false,
    });
    expect(audienceView.props).toMatchObject({ uri: teacherView.props.uri, isPassive: true });
  });

  it('follows the teacher’s playback', async () => {
    const { audienceView } = await renderVideo();
    expect(audienceView.props.playback).toEqual({ isPlaying: true, positionSec: 12 });
  });

  it('pauses when it is frozen', async () => {
    const { audienceView } = await renderVideo();
    await act(audience.toggleFreeze);
    expect(audienceView.props.playback.isPlaying).toBe(false);
  });
});
