import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';

import { tidyTransfers } from '@/services/tidyTransfers';

import { disk, diskFiles, freshDisk, removeDisk } from '../support/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: () => Promise.reject(new Error('Busy')) } }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@/services/library', () => ({ getLibrary() {} }));
jest.mock('@/services/recoverDocuments', () => ({ recoverDocuments() {} }));

const SITE_DATA = {
  ios: ['Caches/WebKit/NetworkCache/a'],
  android: [
    'Caches/WebView/Default/HTTP Cache/a',
    'app_webview/Default/Cookies',
    'app_webview/Default/Local Storage/leveldb/a',
  ],
};

test('start-up removes what picking, printing, sharing and webpages left, even when one part fails', async () => {
  freshDisk();
  const kept = ['Documents/documents/a.pdf', 'app_webview/Default/Preferences'];
  const left = ['Caches/picked/a', 'Caches/Print/a.pdf', 'Caches/exports/1/a.pdf', ...SITE_DATA[Platform.OS]];
  for (const path of [...kept, ...left]) {
    mkdirSync(dirname(join(disk.root, path)), { recursive: true });
    writeFileSync(join(disk.root, path), 'a');
  }
  await tidyTransfers();
  expect(diskFiles().sort()).toEqual(kept);
  removeDisk();
});
