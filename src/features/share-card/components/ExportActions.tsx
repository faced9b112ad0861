import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Sheet } from '@/design-system/components/Sheet';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { ImageExportHost } from '@/design-system/image-export/ImageExportHost';
import { useImageExport, type ExportableImage } from '@/design-system/image-export/useImageExport';
import { useServices } from '@/platform/ServicesContext';

export function ExportActions({ image }: { image: ExportableImage }): ReactElement {
  const { t } = useTranslation(['shareCard', 'common']);
  const { openSystemSettings } = useServices();
  const isCompact = useIsCompact();
  const {
    captureRequest,
    pendingAction,
    isPermissionDenied,
    clearPermissionDenial,
    saveImage,
    shareImage,
  } = useImageExport();

  function openSettings(): void {
    clearPermissionDenial();
    void openSystemSettings();
  }

  function shareCard(): void {
    clearPermissionDenial();
    void shareImage(image);
  }

  return (
    <View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'download-outline'}
          label={isCompact ? t('common:save') : t('save')}
          aria-label={t('save')}
          isBusy={pendingAction === 'save'}
          onPress={() => saveImage(image)}
          className="shrink grow"
        />
        <Button
          icon={isCompact ? undefined : 'share-outline'}
          label={t('share')}
          isBusy={pendingAction === 'share'}
          onPress={shareCard}
          className="grow"
        />
      </View>
      <ImageExportHost request={captureRequest} />
      <Sheet title={t('denied.title')} isOpen={isPermissionDenied} onClose={clearPermissionDenial}>
        <AppText color="foregroundMuted">{t('denied.message')}</AppText>
        <View className="gap-2">
          <Button label={t('common:openSystemSettings')} onPress={openSettings} />
          <Button variant="secondary" label={t('denied.shareInstead')} onPress={shareCard} />
        </View>
      </Sheet>
    </View>
  );
}
