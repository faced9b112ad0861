import type { View } from 'react-native';

export interface ImageSize {
  width: number;
  height: number;
}

export interface CaptureOptions {
  pixelSize: ImageSize;
  /** The name that the recipient sees, with the `.png` extension. */
  fileName: string;
}

export interface CapturedImage {
  uri: string;
  fileName: string;
}

export interface ImageExportServices {
  /** Captures `view` as a PNG. It is sharp when `view` occupies `pixelSize` physical pixels. */
  captureImage: (view: View, options: CaptureOptions) => Promise<CapturedImage>;
  /** Requests write-only access to Photos. Resolves to `false` when it is denied. */
  requestPhotosPermission: () => Promise<boolean>;
  saveImageToPhotos: (image: CapturedImage) => Promise<unknown>;
  /** Opens the share sheet. Also resolves when the user cancels, as does `shareText`. */
  shareImage: (image: CapturedImage) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
}
