import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MAX_CAPTURE_LENGTH } from '@/domain/webSnapshot';

import { diskFiles } from '../support/expoFileSystem';
import { makePdf } from '../support/pdfFixtures';
// Its stand-ins must be in place before the app loads.
import * as page from './webPage';
import { button, itemNames, settle, tap } from './tablet';

const { printToFileAsync } = jest.requireMock('expo-print');
const { isIos } = page;
const NO_CONNECTION = "No connection — webpage can't be loaded.";
const plainOffer = () => screen.queryByRole('button', { name: 'Load without encryption' });

let storage, folder;
beforeEach(async () => void ({ storage, folder } = await page.openWebCapture()));
afterEach(page.closeWebCapture);

async function show(typed = 'example.com') {
  await page.enter(typed);
  await page.arrive();
}

async function expectNothingSaved(message) {
  expect(await screen.findByText(message)).toBeVisible();
  expect(await storage.library.documentsIn([folder.id])).toEqual([]);
  expect([...storage.documentFiles(), ...diskFiles()]).toEqual([]);
}

test('6: a captured https page becomes a PDF named after its title, in the current folder', async () => {
  await storage.document('Tax/Q1_ costs_income_.pdf');
  await page.enter('  HTTP://Example.COM/A b ');
  expect(page.loadedAddress()).toBe('https://example.com/A%20b');
  expect(page.views()[0]).toMatchObject({ incognito: true, allowFileAccess: false });
  expect(button('Save as PDF')).toBeDisabled();
  await page.arrive();
  await tap(screen.getByRole('radio', { name: 'Letter' }));
  await tap(screen.getByRole('radio', { name: 'Landscape' }));
  await tap(button('Save as PDF'));
  await page.reply({ title: ' Q1: costs/income?\n' });

  await screen.findByText('Saved "Q1_ costs_income_ (2).pdf"');
  await settle();
  expect(itemNames()).toContain('Q1_ costs_income_ (2).pdf');
  expect(await storage.library.documentsIn([folder.id])).toContainEqual(
    expect.objectContaining({ source: 'web', sourceUrl: 'https://example.com/A%20b', pageCount: 2 }),
  );
  const [{ html, width, height, margins }] = printToFileAsync.mock.lastCall;
  expect([width, height, margins.top]).toEqual([792, 612, 28]);
  expect(html).toMatch(/^<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy"/);
  expect(html).toContain(isIos ? 'margin:0pt' : 'margin:28pt');
  expect(diskFiles()).toEqual([]);

  // Android forgets cookies only when a private view is made.
  expect(page.blankViews().map(({ incognito }) => incognito)).toEqual(isIos ? [] : [true]);
  if (!isIos) await page.emit('onLoadingFinish', { url: 'about:blank' }, page.blankViews()[0]);
  expect([...page.views(), ...page.blankViews()]).toEqual([]);
});

test('plain http needs consent, shows "not secure", and warns again before saving', async () => {
  await page.enter('old.example:8080');
  await page.fail('handshake');
  await tap(plainOffer());
  await tap(button('Cancel'));
  expect(page.views()).toEqual([]);
  await tap(plainOffer());
  await tap(button('Load anyway'));
  expect(page.loadedAddress()).toBe('http://old.example:8080/');
  await page.arrive();
  expect(screen.getByText('This page is not secure')).toBeVisible();

  // The consent is for that host alone.
  expect(await page.ask('http://old.example:8080/next')).toBe(true);
  await page.arrive('http://old.example:8080/next');
  await tap(button('Save as PDF'));
  await tap(button('Cancel'));
  expect(await page.ask('http://other.example/')).toBe(false);
  expect(page.loadedAddress()).toBe('https://other.example/');
  await page.enter('http://old.example:8080/');
  await page.arrive();
  await tap(button('Save as PDF'));
  await tap(button('Save anyway'));
  await page.reply({ title: '' });
  expect(await screen.findByText('Saved "old.example.pdf"')).toBeVisible();
});

test('a redirect or a form that leads to http loads nothing without consent', async () => {
  await page.enter('https://example.com');
  expect(await page.ask('http://example.com/home')).toBe(false);
  expect(page.loadedAddress()).toBe('https://example.com/home');
  // Android reports the load that it was told to stop as finished.
  if (!isIos) await page.emit('onLoadingFinish', { url: 'http://example.com/home' });
  expect(button('Save as PDF')).toBeDisabled();
  expect(await page.ask('http://example.com/home')).toBe(false);
  expect(page.views()).toEqual([]);
  expect(plainOffer()).toBeVisible();

  await show();
  await page.emit(isIos ? 'onLoadingFinish' : 'onLoadingStart', { url: 'http://example.com/posted' });
  expect(page.views()).toEqual([]);
  expect(plainOffer()).toBeVisible();
});

test('a link to a file says so, and saves nothing', async () => {
  await show();
  expect(await page.ask('https://example.com/statement.pdf')).toBe(true);
  await page.offerFile('https://example.com/statement.pdf');
  await expectNothingSaved(/is a file/);
  expect(button('Save as PDF')).toBeDisabled();
});

test('each failure has its own message, and only an unreachable site is offered as http', async () => {
  for (const [typed, kind, message, offersPlain] of [
    ['example.com', 'certificate', "The site's certificate isn't valid", false],
    ['exampel.com', 'unknownHost', "That site can't be found", false],
    ['example.com', 'disconnected', NO_CONNECTION, false],
    ['https://example.com', 'refused', "The page can't be loaded", false],
    ['example.com', 'refused', "The page can't be loaded", true],
  ]) {
    await page.enter(typed);
    await page.fail(kind);
    await expectNothingSaved(message);
    expect([page.views(), plainOffer() !== null]).toEqual([[], offersPlain]);
    expect(button('Save as PDF')).toBeDisabled();
  }
  await show();
  await page.emit(isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone');
  await expectNothingSaved('The page stopped working');

  // Android reports a bad certificate after a redirect as a fault of a resource.
  if (isIos) return;
  await page.enter('example.com');
  await page.emit('onLoadingSubResourceError', { url: 'https://cdn.example/a.png' });
  expect(await page.ask('https://www.example.com/')).toBe(true);
  await page.emit('onLoadingSubResourceError', { url: 'https://www.example.com/' });
  await expectNothingSaved(/certificate/);
});

test('offline nothing loads, and a load of over 30 s fails; both offer Retry', async () => {
  page.setOffline(true);
  await page.enter('example.com');
  await expectNothingSaved(NO_CONNECTION);
  expect(page.views()).toEqual([]);
  page.setOffline(false);
  await tap(button('Retry'));
  await page.wait(20);
  expect(await page.ask('https://example.com/redirected')).toBe(true);
  await page.wait(10);
  await expectNothingSaved('The page took too long');

  await tap(button('Retry'));
  page.setOffline(true);
  await page.fail('refused');
  await expectNothingSaved(NO_CONNECTION);
  page.setOffline(false);
  await tap(button('Retry'));
  await page.arrive();
  await page.wait(60);
  expect(button('Save as PDF')).toBeEnabled();
});

test('no other scheme loads or reaches another app', async () => {
  await page.enter('file:///etc/hosts');
  expect(screen.getByText('Only http and https addresses can be opened')).toBeVisible();
  expect(page.views()).toEqual([]);
  await show();
  for (const url of ['mailto:a@example.com', 'intent://a#Intent;end', 'file:///a', 'data:text/html,a']) {
    expect(await page.ask(url)).toBe(false);
    await page.emit('onOpenWindow', { targetUrl: url });
  }
  expect(page.loadedAddress()).toBe('https://example.com/');
  expect(button('Save as PDF')).toBeEnabled();
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  if (!isIos) return;
  expect(await page.ask('http://ads.example/', { isTopFrame: false })).toBe(false);
  expect(await page.ask('https://video.example/', { isTopFrame: false })).toBe(true);
  // Allowing the tap itself would let iOS open the app that claims the site.
  expect(await page.ask('https://shop.example/', { navigationType: 'click' })).toBe(false);
  expect(page.loadedAddress()).toBe('https://shop.example/');
});

test('messages count only during a capture, with its token, and up to the limit', async () => {
  const forged = JSON.stringify({ title: 'Forged', html: '' });
  await show();
  await page.emit('onMessage', { data: forged });
  await tap(button('Save as PDF'));
  await page.emit('onMessage', { data: forged });
  expect(await page.ask('https://example.com/elsewhere')).toBe(false);
  await page.reply({ html: 'a'.repeat(MAX_CAPTURE_LENGTH) });
  await expectNothingSaved('This page is too large to save. The limit is 24 MB.');
  await page.reply();
  await tap(button('Save as PDF'));
  await page.reply({ html: 7 });
  await expectNothingSaved("This page can't be saved");
  await tap(button('Save as PDF'));
  await page.wait(60);
  await expectNothingSaved("The page didn't respond");
  await page.reply();
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('a print that fails, hangs, is cancelled or finds the disk full leaves no file', async () => {
  const pdf = await makePdf(1);
  const saveWith = async (print) => {
    printToFileAsync.mockImplementationOnce(print);
    await tap(button('Save as PDF'));
    await page.reply();
  };
  let finishLate;
  const hang = () => new Promise((resolve) => (finishLate = () => resolve(page.writePrinted(pdf))));
  await show();

  await saveWith(async () => {
    page.writePrinted('');
    throw new Error('Could not write');
  });
  await expectNothingSaved("The page couldn't be printed: Could not write");
  await saveWith(async () => page.writePrinted('%PDF-1.4 and no more'));
  await expectNothingSaved(/didn't work|no usable PDF/);

  await saveWith(hang);
  await page.wait(60);
  finishLate();
  await settle();
  await expectNothingSaved('Printing took too long, so nothing was saved');
  await saveWith(hang);
  await page.wait(1);
  await tap(button('Cancel'));
  finishLate();
  await settle();
  await expectNothingSaved('Save as PDF');

  await saveWith(async () => {
    storage.files.fill(1024);
    return page.writePrinted(pdf);
  });
  await expectNothingSaved('Not enough storage');
});
