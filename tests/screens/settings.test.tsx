import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { TRASH_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';

import { button, freshTablet, launch, restart, settle, tap } from './tablet';

const radio = (name) => screen.getByRole('radio', { name });
const amounts = () => screen.getAllByText(/^\d+ K?B$/).map(({ props }) => props.children);

test('choices survive a restart, and damaged ones fall back to the defaults', async () => {
  await freshTablet();
  await launch();
  await tap(button('Settings'));
  fireEvent(screen.getByLabelText('Mirror layout'), 'valueChange', true);
  fireEvent(screen.UNSAFE_getByType('RNCSlider'), 'change', { nativeEvent: { value: 20 } });
  await tap(radio('List'));
  await tap(radio('Red'));
  await restart();
  await tap(button('Settings'));
  expect(screen.getByRole('adjustable', { name: 'Default pen width' })).toHaveAccessibilityValue({
    text: '20 pt',
  });
  for (const name of ['List', 'Red']) expect(radio(name)).toBeChecked();

  await AsyncStorage.multiSet([
    ['settings.penWidth', '21'],
    ['settings.penColor', '{"'],
    ['settings.viewMode', '"table"'],
  ]);
  await restart();
  await tap(button('Settings'));
  expect(screen.getByRole('adjustable', { name: 'Default pen width' })).toHaveAccessibilityValue({
    text: '2 pt',
  });
  for (const name of ['Grid', 'Blue']) expect(radio(name)).toBeChecked();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
});

test('storage counts documents, editing data and Trash, which is cleared after a question', async () => {
  const storage = await freshTablet();
  const kilobytes = (count) => new Uint8Array(count * 1024);
  await storage.document('Tax/a.pdf', kilobytes(100));
  await storage.library.move([await storage.document('b.pdf', kilobytes(20))], TRASH_ID);
  await writeFile(storage.files, 'bases/a.pdf', kilobytes(3));
  await writeFile(storage.files, 'signatures/a.png', kilobytes(1));
  await launch();
  await tap(button('Settings'));
  expect(amounts()).toEqual(['124 KB', '100 KB', '4 KB', '20 KB']);

  await tap(button('Clear trash'));
  await tap(button('Cancel'));
  expect(storage.documentFiles()).toHaveLength(2);
  await tap(button('Clear trash'));
  await tap(button('Clear trash'));
  await settle();
  expect(amounts()).toEqual(['104 KB', '100 KB', '4 KB', '0 B']);
  expect(storage.documentFiles()).toHaveLength(1);
  expect(button('Clear trash')).toBeDisabled();
});
