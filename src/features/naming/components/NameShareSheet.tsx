import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { ImageExportHost } from '@/design-system/image-export/ImageExportHost';
import { useImageExport } from '@/design-system/image-export/useImageExport';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { NAME_IMAGE_SIZE, NameImage } from './NameImage';
import { formatFullName, formatShareText } from '../domain/nameText';
import type { FullName } from '../domain/types';

/** The largest fractions of the window that the preview occupies. */
const PREVIEW_RATIOS = { width: 0.8, height: 0.45 };

interface NameShareSheetProps extends SheetVisibilityProps {
  name: FullName;
}

export function NameShareSheet({ name, isOpen, onClose }: NameShareSheetProps): ReactElement {
  const { t, i18n } = useTranslation('naming');
  const preferences = useReadingPreferences();
  const { width, height } = useWindowDimensions();
  const { shareText } = useServices();
  const showToast = useShowToast();
  const { captureRequest, shareImage } = useImageExport();

  const text = formatShareText(i18n, name, preferences);
  const previewScale = Math.min(
    (width * PREVIEW_RATIOS.width) / NAME_IMAGE_SIZE.width,
    (height * PREVIEW_RATIOS.height) / NAME_IMAGE_SIZE.height,
  );

  const shareAsImage = (): void => {
    onClose();
    void shareImage({
      pixelSize: NAME_IMAGE_SIZE,
      fileName: 'xingyuan-name.png',
      renderImage: (scale) => <NameImage name={name} scale={scale} />,
    });
  };

  const shareAsText = (): void => {
    onClose();
    shareText(text).catch(() => showToast({ message: t('share.textFailed') }));
  };

  return (
    <>
      <Sheet
        title={t('share.title', { name: formatFullName(name, preferences.script) })}
        isOpen={isOpen}
        onClose={onClose}
      >
        <View accessible role="img" aria-label={text} className="self-center border border-outline">
          <NameImage name={name} scale={previewScale} />
        </View>
        {/* The buttons stay on screen while the sheet closes, where a tap would share again. */}
        <Button
          icon="image-outline"
          label={t('share.image')}
          disabled={!isOpen}
          onPress={shareAsImage}
        />
        <Button
          variant="secondary"
          icon="text-outline"
          label={t('share.text')}
          disabled={!isOpen}
          onPress={shareAsText}
        />
      </Sheet>
      <ImageExportHost request={captureRequest} />
    </>
  );
}
