import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createProps = () => ({
  mode: 'date',
  value: new Date(2027, 4, 3),
  isDark: true,
  onChange: jest.fn(),
  onClose: jest.fn(),
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('opens the Android dialog once, however often the form renders', () => {
  render(<DeviceDateTimePicker {...createProps()} />);
  screen.rerender(<DeviceDateTimePicker {...createProps()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports a choice to the latest callbacks and closes', () => {
  const [latestProps, date] = [createProps(), new Date(2027, 4, 9)];
  render(<DeviceDateTimePicker {...createProps()} />);
  screen.rerender(<DeviceDateTimePicker {...latestProps} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);

  expect(latestProps.onChange).toHaveBeenCalledWith(date);
  expect(latestProps.onClose).toHaveBeenCalled();
});

it('closes without a change when the dialog is dismissed', () => {
  const props = createProps();
  render(<DeviceDateTimePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});
