import { fireEvent, screen } from '@testing-library/react-native';

import { runJob } from '@/services/engine';

import { addWordsPdf } from '../support/pageOrder';
import {
  announced,
  button,
  freshTablet,
  item,
  itemNames,
  launch,
  lift,
  settle,
  speakAction,
  tap,
} from './tablet';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
// The engine lives in a WebView, so the other tests judge what it draws and writes.
jest.mock('@/services/engine', () => ({
  startEngine() {},
  measurePage: () => new Promise(() => {}),
  inspectPdf: async () => ({ pageCount: 4 }),
  runJob: jest.fn(),
  closePdf() {},
  readAhead: async () => {},
}));

let storage;
beforeEach(async () => {
  storage = await freshTablet();
  await addWordsPdf(storage, 'a.pdf', ['A1', 'A2', 'A3']);
  await addWordsPdf(storage, 'b.pdf', ['B1']);
  await launch();
});

const page = (number) => screen.getByRole('listitem', { name: new RegExp(`^Page ${number}`) });
// Loaded late, so that it finds the tablet's stand-in storage.
const order = () =>
  jest
    .requireActual('@/services/editing')
    .getEditSession()
    .plan.pages.map(({ id }) => id)
    .join('');

test('the organizer reorders by drag and by screen reader, and keeps the last page', async () => {
  await tap(item('a.pdf'));
  await tap(button('Pages'));
  const finger = await lift(page(1));
  await finger.moveTo(page(3), 20);
  await finger.drop();
  expect(order()).toBe('120');

  await speakAction(page(2), 'Move earlier');
  expect(order()).toBe('210');
  await tap(button('Select all'));
  await tap(button('Delete'));
  expect(announced()).toEqual(['Moved to position 1 of 3', 'A PDF needs at least one page']);
  await tap(button('Undo'));
  expect(order()).toBe('120');
});

test('a screen reader orders the PDFs to merge', async () => {
  runJob.mockImplementation(async (_job, { sources, outputPath }) => {
    await storage.files.copy(sources[0].path, outputPath);
    return [1, 3];
  });
  await tap(button('Select'));
  await tap(item('a.pdf'));
  await tap(item('b.pdf'));
  await tap(button('Merge'));
  await settle();
  await speakAction(item('b.pdf'), 'Move to start');
  expect(itemNames()).toEqual(['b.pdf', 'a.pdf']);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Both');
  await tap(button('Merge'));
  expect(await screen.findByText('Merged 2 PDFs into "Both.pdf"')).toBeVisible();
  await settle();
  expect(itemNames()).toEqual(['a.pdf', 'b.pdf', 'Both.pdf']);
  expect(runJob.mock.lastCall[1].sources.map(({ name }) => name)).toEqual(['b.pdf', 'a.pdf']);
});
