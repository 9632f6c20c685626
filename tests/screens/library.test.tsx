import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { selectionAsync } from 'expo-haptics';
import { Platform, StyleSheet } from 'react-native';

import {
  announced,
  button,
  freshTablet,
  item,
  itemNames,
  launch,
  lift,
  pressBack,
  restart,
  settle,
  speakAction,
  tap,
  treeNames,
  treeRow,
} from './tablet';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

let storage;
beforeEach(async () => {
  storage = await freshTablet();
});

/** What a new start would find. */
async function storedPaths() {
  await storage.start(storage.database.connection.export());
  return storage.paths();
}

async function createFolder(name) {
  await tap(button('New folder'));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await settle();
  await tap(button('Create'));
}

const ghost = () => screen.queryByTestId('dragged', { includeHiddenElements: true });
const ghostSays = (text) => within(ghost()).getByText(text, { includeHiddenElements: true });

/** The direction of the row that holds both panes. */
function paneDirection() {
  let row = screen.getByTestId('Folders scroller');
  while (typeof row.type !== 'string' || !within(row).queryByTestId('contents')) row = row.parent;
  return StyleSheet.flatten(row.props.style).flexDirection;
}

describe('folders', () => {
  test('a new library says what to do next', async () => {
    await launch();
    expect(screen.getByText('No documents yet')).toBeVisible();
    expect(within(screen.getByTestId('contents')).getByRole('button', { name: 'Import' })).toBeEnabled();
    expect(treeNames()).toEqual(['Library']);
  });

  test('"tax" after "Tax" becomes "tax (2)", and both survive a restart', async () => {
    await launch();
    await createFolder('Tax');
    await createFolder('tax');
    expect(announced()).toEqual(['Created "Tax"', 'Created "tax (2)"']);
    await restart();
    expect(treeNames()).toEqual(['Library', 'Tax', 'tax (2)']);
    expect(itemNames()).toEqual(['Tax', 'tax (2)']);
  });

  test('a full tablet refuses a new folder, and keeps the typed name', async () => {
    await launch();
    storage.files.fill(1024);
    await createFolder('Tax');
    expect(screen.getByText(/Not enough storage/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tax');
    await tap(button('Cancel'));
    expect(await storedPaths()).toEqual([]);
  });
});

describe('moving', () => {
  beforeEach(async () => {
    await storage.folder('Tax/2024');
    await storage.document('a.pdf');
    await launch();
  });

  test('a document dragged onto a tree folder moves there, with one haptic tick', async () => {
    const finger = await lift(item('a.pdf'));
    await finger.moveTo(treeRow('Tax'));
    await finger.moveTo(treeRow('Tax'), 5);
    expect(ghostSays('Move to Tax')).toBeOnTheScreen();
    await finger.drop();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Moved "a.pdf" to "Tax"')).toBeVisible();
    expect(itemNames()).toEqual(['Tax']);
    expect(await storedPaths()).toEqual(['Tax/', 'Tax/2024/', 'Tax/a.pdf']);
  });

  test('a folder dropped on its descendant is refused with the reason', async () => {
    const reason = `Can't move "Tax" into its own subfolder`;
    await speakAction(treeRow('Tax'), 'Expand Tax');
    const finger = await lift(treeRow('Tax'));
    await finger.moveTo(treeRow('2024'));
    expect(ghostSays(reason)).toBeOnTheScreen();
    await finger.drop();
    expect(announced()).toEqual([reason]);
    expect(selectionAsync).not.toHaveBeenCalled();
    expect(await storedPaths()).toEqual(['Tax/', 'Tax/2024/', 'a.pdf']);
  });

  test('a drag that the system interrupts moves nothing', async () => {
    const finger = await lift(item('a.pdf'));
    await finger.moveTo(treeRow('Tax'));
    expect(ghost()).not.toBeNull();
    await finger.interrupt();
    expect(ghost()).toBeNull();
    expect(await storedPaths()).toEqual(['Tax/', 'Tax/2024/', 'a.pdf']);
  });

  test('a screen reader moves a document by its Move action, and hears the move and its undo', async () => {
    await speakAction(item('a.pdf'), 'Move');
    await tap(treeRow('Tax'));
    await tap(button('Move'));
    expect(itemNames()).toEqual(['Tax']);
    await tap(button('Undo'));
    expect(itemNames()).toEqual(['Tax', 'a.pdf']);
    expect(announced()).toEqual(['Moved "a.pdf" to "Tax"', 'Put "a.pdf" back']);
  });

  if (Platform.OS === 'android') {
    test('Back closes a dialog, then goes up a level at a time, then leaves the app', async () => {
      await tap(item('Tax'));
      await tap(item('2024'));
      await tap(button('New folder'));
      expect(await pressBack()).toBe(true);
      expect(screen.queryByLabelText('Name')).toBeNull();
      expect(treeRow('2024')).toBeSelected();
      await pressBack();
      expect(itemNames()).toEqual(['2024']);
      await pressBack();
      expect(itemNames()).toEqual(['Tax', 'a.pdf']);
      expect(await pressBack()).toBe(false);
    });

    test('Back cancels a drag, and the finger then drops nothing', async () => {
      const finger = await lift(item('a.pdf'));
      await finger.moveTo(treeRow('Tax'));
      expect(await pressBack()).toBe(true);
      await finger.drop();
      expect(await storedPaths()).toEqual(['Tax/', 'Tax/2024/', 'a.pdf']);
    });
  }
});

describe('starting', () => {
  test('Mirror layout swaps the panes, also after a restart', async () => {
    await launch();
    expect(paneDirection()).toBe('row');
    await tap(button('Settings'));
    fireEvent(screen.getByLabelText('Mirror layout'), 'valueChange', true);
    await restart();
    expect(paneDirection()).toBe('row-reverse');
  });

  test('damaged settings fall back to their defaults', async () => {
    await storage.folder('Tax');
    await storage.folder('Bank');
    await AsyncStorage.multiSet([
      ['settings.mirrorLayout', '"yes"'],
      ['settings.sortOrder', '{"field":'],
      ['library.currentFolderId', '"gone"'],
      ['library.openFolderIds', '7'],
    ]);
    await launch();
    expect(paneDirection()).toBe('row');
    expect(treeRow('Library')).toBeSelected();
    expect(itemNames()).toEqual(['Bank', 'Tax']);
  });

  test('a library from a newer app is refused with the reason, and Retry reloads the app', async () => {
    await storage.database.execute('PRAGMA user_version = 999');
    await launch();
    expect(screen.getByText(/saved by a newer version of the app/)).toBeVisible();
    await tap(button('Retry'));
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
