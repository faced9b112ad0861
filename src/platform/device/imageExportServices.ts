import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CapturedImage, CaptureOptions, ImageExportServices } from '../ImageExportServices';

async function captureImage(
  view: View,
  { pixelSize, fileName }: CaptureOptions,
): Promise<CapturedImage> {
  // On iOS, view-shot takes points and returns a path. On Android, it takes pixels and returns a URI.
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: 'png',
    width: pixelSize.width / pixelsPerUnit,
    height: pixelSize.height / pixelsPerUnit,
  });
  const temporaryFile = new File(isIos ? `file://${location}` : location);
  const outputFile = new File(Paths.cache, fileName);
  await temporaryFile.move(outputFile, { overwrite: true });
  return { uri: outputFile.uri, fileName };
}

async function requestPhotosPermission(): Promise<boolean> {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly);
  return granted;
}

export const imageExportServices: ImageExportServices = {
  captureImage,
  requestPhotosPermission,
  saveImageToPhotos: ({ uri }) => Asset.create(uri),
  shareImage: ({ uri }) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  shareText: (text) => Share.share({ message: text }),
};
