import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Requests confirmation of a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  isOpen,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <AppText color="foregroundMuted" className="px-1">
        {message}
      </AppText>
      <View className="gap-2">
        <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
        <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
