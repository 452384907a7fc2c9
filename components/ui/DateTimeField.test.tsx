import { fireEvent, screen } from '@testing-library/react-native';

import { createScreenServices, renderComponent } from '@/test/screens/renderApp';

import { DateField } from './DateTimeField';

it('confirms minimumDate when an inline picker opens on an earlier value', async () => {
  const services = await createScreenServices();
  const onChange = jest.fn();
  await renderComponent(
    { ...services, dateTimePicker: { ...services.dateTimePicker, isDialog: false } },
    <DateField label="End" value="2027-01-10" minimumDate="2027-02-01" onChange={onChange} />,
  );

  await fireEvent.press(screen.getByRole('button', { name: /^End:/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});
