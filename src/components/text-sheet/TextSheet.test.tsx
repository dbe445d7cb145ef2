import { render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { press, typeInto } from '../../../test/renderApp';
import { TextSheet } from './TextSheet';

async function saveText(text, { isSaved = true } = {}) {
  const callbacks = { onSave: jest.fn(() => isSaved), onClose: jest.fn() };
  const schema = z.string().trim().min(3, 'Too short');
  render(
    <TextSheet title="Override" field={{ label: 'Reason' }} initialText="" schema={schema} {...callbacks} />,
  );
  typeInto('Reason', text);
  await press('Save');
  return callbacks;
}

it('saves the parsed value and closes', async () => {
  const { onSave, onClose } = await saveText(' Worn label ');
  expect(onSave).toHaveBeenCalledWith('Worn label');
  expect(onClose).toHaveBeenCalled();
});

it('refuses invalid text with the message of the schema', async () => {
  const { onSave } = await saveText('ab');
  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

it('keeps the text when saving fails', async () => {
  const { onClose } = await saveText('Worn label', { isSaved: false });
  expect(screen.getByDisplayValue('Worn label')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save. Your text is still here.")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
