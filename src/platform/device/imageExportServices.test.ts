import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageExportServices } from './imageExportServices';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: jest.fn() })),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const OPTIONS = { pixelSize: { width: 1080, height: 1920 }, fileName: 'card.png' };
const IMAGE = { uri: 'file:///cache/card.png', fileName: 'card.png' };

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/capture/1.png', android: 'file:///capture/1.png' }),
  );
});

test.each([2, 2.625, 3])('a 9:16 capture at pixel ratio %d is 1080×1920', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  await imageExportServices.captureImage({}, OPTIONS);

  const { width, height } = captureRef.mock.calls[0][1];
  const nativeScale = Platform.select({ ios: pixelRatio, android: 1 });
  expect([width * nativeScale, height * nativeScale]).toEqual([1080, 1920]);
});

test('a capture replaces the cache file of the requested name', async () => {
  expect(await imageExportServices.captureImage({}, OPTIONS)).toEqual(IMAGE);

  const [temporaryFile, outputFile] = File.mock.results.map(({ value }) => value);
  expect(temporaryFile.uri).toBe('file:///capture/1.png');
  expect(temporaryFile.move).toHaveBeenCalledWith(outputFile, { overwrite: true });
});

test.each([true, false])('the write-only permission request returns %s', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await imageExportServices.requestPhotosPermission()).toBe(granted);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saving creates a media library asset', async () => {
  await imageExportServices.saveImageToPhotos(IMAGE);

  expect(Asset.create).toHaveBeenCalledWith(IMAGE.uri);
});

test('an image is shared as a PNG', async () => {
  await imageExportServices.shareImage(IMAGE);

  expect(shareAsync).toHaveBeenCalledWith(IMAGE.uri, { mimeType: 'image/png', UTI: 'public.png' });
});

test('text is shared as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await imageExportServices.shareText('陈');

  expect(Share.share).toHaveBeenCalledWith({ message: '陈' });
});
