import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

function renderDialog() {
  const [onAnswer, removeListener] = [jest.fn(), jest.fn()];
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove: removeListener });
  render(<ConfirmDialog title="Delete?" message="No undo." confirmLabel="Delete" onAnswer={onAnswer} />);
  return { onAnswer, removeListener, pressBackButton: addListener.mock.lastCall[1] };
}

it('cancels on the back button and keeps the press from the screen below', () => {
  const { onAnswer, pressBackButton } = renderDialog();
  const isHandled = pressBackButton();
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(isHandled).toBe(true);
});

it('releases the back button when it closes', () => {
  const { removeListener } = renderDialog();
  screen.unmount();
  expect(removeListener).toHaveBeenCalled();
});
