import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { exportItems } from '@/components/transfer';
import { ImageViewerScreen } from '@/features/imageViewer';
import { getLibrary } from '@/services/library';

jest.mock('@/components/transfer', () => ({ exportItems: jest.fn() }));
jest.mock('@/services/library', () => ({ getLibrary: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Image: Object.assign((props) => <View {...props} />, { loadAsync: jest.fn(), clearDiskCache() {} }),
  };
});

test('the viewer offers Retry, then shows the downsampled image, exports it and frees it', async () => {
  const item = { id: 'a', kind: 'image', name: 'photo.jpg', filePath: 'documents/a.jpg' };
  const display = async (path) => ({ uri: `file:///${path}`, release() {} });
  getLibrary.mockReturnValue({ document: async () => item, files: { display } });
  const bitmap = { width: 4096, height: 3072, release: jest.fn() };
  Image.loadAsync.mockRejectedValueOnce(new Error('Failed to load an image')).mockResolvedValue(bitmap);
  render(
    <GestureHandlerRootView>
      <ImageViewerScreen navigation={{}} route={{ params: { documentId: 'a' } }} />
    </GestureHandlerRootView>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByLabelText('photo.jpg')).toHaveProp('source', bitmap);
  expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 4096, maxHeight: 4096 });
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  expect(exportItems).toHaveBeenCalledWith([item]);
  await screen.unmountAsync();
  expect(bitmap.release).toHaveBeenCalledTimes(1);
});
