import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press } from '../../../test/renderApp';
import { Stepper } from './Stepper';

function renderStepper(value) {
  const onChange = jest.fn();
  render(<Stepper label="Quantity" value={value} min={1} max={3} onChange={onChange} />);
  return onChange;
}

it.each([
  ['fewer', 1],
  ['more', 3],
])('reports and announces the value after "%s"', async (direction, expected) => {
  const onChange = renderStepper(2);
  await press(`Quantity: ${direction}`);
  expect(onChange).toHaveBeenCalledWith(expected);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(String(expected));
});

it.each([
  ['fewer', 1],
  ['more', 3],
])('disables "%s" at the limit %d', (direction, value) => {
  renderStepper(value);
  expect(screen.getByRole('button', { name: `Quantity: ${direction}` })).toBeDisabled();
});
