import type { CapturedImage, ImageExportServices } from '@/platform/ImageExportServices';

import { rasterizeElement } from './rasterizeElement';

async function downloadImage({ uri, fileName }: CapturedImage): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** A browser has neither Photos nor a share sheet, so both actions download the PNG. */
export const imageExportServices: ImageExportServices = {
  captureImage: async (view, { pixelSize, fileName }) => ({
    // In react-native-web, the ref of a View is its DOM element.
    uri: await rasterizeElement(view as unknown as HTMLElement, pixelSize),
    fileName,
  }),
  // To preview a denial, run `sessionStorage.photosPermission = 'denied'` in the console.
  requestPhotosPermission: async () => sessionStorage.getItem('photosPermission') !== 'denied',
  saveImageToPhotos: downloadImage,
  shareImage: downloadImage,
  shareText: async (text) => window.alert(`On a phone, this shares:\n\n${text}`),
};
