import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetContainer } from './SheetContainer';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { READING_COLUMN_WIDTH, SCREEN_PADDING } from '../tokens/layout';

export interface SheetModalProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Renders in a portal, outside the screen's React context: pass navigation in as callbacks. */
  children: ReactNode;
}

export function SheetModal({ title, isOpen, onClose, children }: SheetModalProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented makes the library ignore the next present().
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else if (isPresentedRef.current) modalRef.current?.dismiss();
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // The sheet renders above the navigator, so it would stay above a screen that a link opens.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  useHardwareBack(isOpen, onClose);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  // The library ignores a dismiss() that precedes the sheet's layout, and opens the sheet.
  function handleIndexChange(snapIndex: number): void {
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SCREEN_PADDING}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      style={{ marginHorizontal: Math.max(0, (width - READING_COLUMN_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pt-4"
          style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
        >
          <View className="flex-row items-center gap-3 pl-1">
            <AppText role="heading" variant="barTitle" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
