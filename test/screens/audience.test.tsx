import { act, fireEvent, screen } from '@testing-library/react-native';

import { MaterialPane } from '@/components/materials/MaterialPane';
import { Audience } from '@/components/projection/Audience';
import { getLockController } from '@/domains/lock/lockController';
import {
  setOfferedContent,
  startProjecting,
  toggleFreeze,
} from '@/domains/projection/audienceStore';
import { getMaterial } from '@/domains/units/queries';
import { addMaterial } from '@/domains/units/repository';

import { createUnitFixture } from '../fixtures/units';
import { createScreenServices, renderComponent } from './renderApp';

const LINK_URL = 'http://127.0.0.1/applet';
const OTHER_URL = 'http://127.0.0.1/mail';

/** Renders the teacher's view of a link, followed by the audience's. */
async function projectLink() {
  const services = await createScreenServices();
  const { database, unitId } = await createUnitFixture(services);
  const materialId = addMaterial(database, unitId, {
    kind: 'link',
    title: 'Applet',
    url: LINK_URL,
  });
  setOfferedContent({ kind: 'material', materialId, pageIndex: 0 });
  startProjecting();
  await renderComponent(
    services,
    <>
      <MaterialPane
        material={getMaterial(database, materialId)!}
        pageIndex={0}
        onPageIndexChange={jest.fn()}
        onPageCountChange={jest.fn()}
      />
      <Audience />
    </>,
  );
  return services;
}

const getWebView = (index: number) => screen.getAllByTestId('web-page-view')[index]!;

it('follows the teacher to another address', async () => {
  await projectLink();
  await fireEvent(getWebView(0), 'load', OTHER_URL);
  expect(getWebView(1).props.url).toBe(OTHER_URL);
});

it('keeps its address while frozen', async () => {
  await projectLink();
  await act(toggleFreeze);
  await fireEvent(getWebView(0), 'load', OTHER_URL);
  expect(getWebView(1).props.url).toBe(LINK_URL);
});

it('shows the neutral screen while the app is locked', async () => {
  const services = await projectLink();
  await act(() => getLockController(services).store.setState({ isLocked: true }));
  expect(screen.getByTestId('neutral-screen')).toBeOnTheScreen();
});
