import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { press } from '../../../test/renderApp';
import { Sheet } from './Sheet';

function renderSheet({ isDirty }) {
  const onClose = jest.fn();
  render(
    <Sheet title="Notes" isDirty={isDirty} onClose={onClose}>
      {null}
    </Sheet>,
  );
  return onClose;
}

const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

it('closes without a question when nothing changed', async () => {
  const onClose = renderSheet({ isDirty: false });
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when the user keeps editing', async () => {
  const onClose = renderSheet({ isDirty: true });
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user discards the changes', async () => {
  const onClose = renderSheet({ isDirty: true });
  pressBackButton();
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('cancels the discard question on the back button', async () => {
  const onClose = renderSheet({ isDirty: true });
  await press('Close');
  pressBackButton();
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
