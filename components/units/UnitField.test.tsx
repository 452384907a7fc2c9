import { fireEvent, screen } from '@testing-library/react-native';

import { demoGroupIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { listUnits } from '@/domains/units/queries';
import { createScreenServices, renderComponent } from '@/test/screens/renderApp';

import { UnitField } from './UnitField';

it('creates and selects the first unit of a group', async () => {
  const services = await createScreenServices();
  await seedSchool(services);
  const onChange = jest.fn();
  await renderComponent(
    services,
    <UnitField groupId={demoGroupIds.eso2B} value={null} onChange={onChange} />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Add unit' }));
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Fractions');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const [unit] = listUnits(services.database, demoGroupIds.eso2B);
  expect(unit.title).toBe('Fractions');
  expect(onChange).toHaveBeenCalledWith(unit.id);
});
