import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { CapturedImage, CaptureOptions } from '@/platform/ImageExportServices';
import { useServices } from '@/platform/ServicesContext';

import { useShowToast } from '../toast/ToastContext';

export interface ExportableImage extends CaptureOptions {
  /**
   * Renders the image, whose data must already be loaded. A length in image pixels multiplied by
   * `scale` is the length in points.
   */
  renderImage: (scale: number) => ReactNode;
}

export interface CaptureRequest {
  image: ExportableImage;
  onMount: (view: View) => void;
}

type ExportAction = 'save' | 'share';

interface ImageExport {
  /** The `request` of the `ImageExportHost` that the screen must render. */
  captureRequest: CaptureRequest | null;
  /** While it is not `null`, `saveImage` and `shareImage` do nothing. */
  pendingAction: ExportAction | null;
  /** True when the latest `saveImage` was denied access to Photos. */
  isPermissionDenied: boolean;
  clearPermissionDenial: () => void;
  saveImage: (image: ExportableImage) => Promise<void>;
  shareImage: (image: ExportableImage) => Promise<void>;
}

/** Exports a React element as a PNG of an exact pixel size. A toast reports the result. */
export function useImageExport(): ImageExport {
  const { t } = useTranslation('shareCard');
  const services = useServices();
  const showToast = useShowToast();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  /** Resolves to `null` after it has reported a failure. */
  async function captureImage(image: ExportableImage): Promise<CapturedImage | null> {
    const { pixelSize, fileName } = image;
    const view = await new Promise<View>((onMount) => setCaptureRequest({ image, onMount }));
    const capturedImage = await services
      .captureImage(view, { pixelSize, fileName })
      .catch(() => null);
    setCaptureRequest(null);
    if (!capturedImage) showToast({ message: t('export.captureFailed') });
    return capturedImage;
  }

  async function runAction(
    action: ExportAction,
    performExport: () => Promise<void>,
  ): Promise<void> {
    if (pendingAction !== null) return;
    setPendingAction(action);
    await performExport().catch(() => showToast({ message: t(`export.${action}Failed`) }));
    setPendingAction(null);
  }

  async function saveImage(image: ExportableImage): Promise<void> {
    const isGranted = await services.requestPhotosPermission();
    setIsPermissionDenied(!isGranted);
    if (!isGranted) return;
    const capturedImage = await captureImage(image);
    if (!capturedImage) return;
    await services.saveImageToPhotos(capturedImage);
    services.playHaptic('success');
    showToast({ message: t('export.saved') });
  }

  async function shareImage(image: ExportableImage): Promise<void> {
    const capturedImage = await captureImage(image);
    if (capturedImage) await services.shareImage(capturedImage);
  }

  return {
    captureRequest,
    pendingAction,
    isPermissionDenied,
    clearPermissionDenial: () => setIsPermissionDenied(false),
    saveImage: (image) => runAction('save', () => saveImage(image)),
    shareImage: (image) => runAction('share', () => shareImage(image)),
  };
}
