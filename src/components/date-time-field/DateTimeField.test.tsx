import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { press, typeInto } from '../../../test/renderApp';
import { createDateFormatter } from '../../features/dates/createDateFormatter';
import { AppRuntimeContext } from '../../hooks/useServices';
import { DateTimeField } from './DateTimeField';

function renderField() {
  const onChange = jest.fn();
  render(
    <AppRuntimeContext value={{ ...createTestServices(), dates: createDateFormatter('en-US', true) }}>
      <DateTimeField label="Start" value={new Date(2027, 4, 3, 14, 30)} onChange={onChange} />
    </AppRuntimeContext>,
  );
  return onChange;
}

it('reports the picked value', async () => {
  const onChange = renderField();
  await press('Start date, May 3, 2027');
  typeInto('Picked time', '2027-05-04T10:00:00Z');
  expect(onChange).toHaveBeenCalledWith(new Date('2027-05-04T10:00:00Z'));
});

it('shows one picker at a time', async () => {
  renderField();
  await press(/^Start date/);
  await press('Start time, 14:30');
  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName('Start time, 14:30');
});

it('closes the picker on a second press', async () => {
  renderField();
  await press(/^Start date/);
  await press(/^Start date/);
  expect(screen.queryByLabelText('Picked time')).toBeNull();
});
