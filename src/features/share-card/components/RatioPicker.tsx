import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';

import { CARD_RATIOS, CARD_SIZES, type CardRatio } from '../domain/cardFormats';

const ICON_SCALE = 0.01;

interface RatioPickerProps {
  value: CardRatio;
  onChange: (ratio: CardRatio) => void;
}

export function RatioPicker({ value, onChange }: RatioPickerProps): ReactElement {
  const { t } = useTranslation('shareCard');
  const isCompact = useIsCompact();
  return (
    <View role="radiogroup" aria-label={t('ratio')} className="flex-row gap-2">
      {CARD_RATIOS.map((ratio) => {
        const isSelected = ratio === value;
        const { width, height } = CARD_SIZES[ratio];
        return (
          <Touchable
            key={ratio}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(ratio)}
            className={clsx(
              'grow flex-row items-center justify-center gap-1.5 rounded-full border',
              isSelected ? 'border-foreground bg-foreground' : 'border-outlineStrong bg-card',
            )}
          >
            {!isCompact && (
              <View
                className={clsx(
                  'rounded-[2px] border',
                  isSelected ? 'border-card' : 'border-foreground',
                )}
                style={{ width: width * ICON_SCALE, height: height * ICON_SCALE }}
              />
            )}
            <AppText variant="label" color={isSelected ? 'card' : 'foreground'}>
              {ratio}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
