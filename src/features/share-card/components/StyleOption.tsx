import { clsx } from 'clsx';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';

import { PALETTES } from '../cards/palettes';
import { ShareCard } from '../cards/ShareCard';
import type { CardContent } from '../domain/cardContent';
import { CARD_SIZES, type CardStyle } from '../domain/cardFormats';

const THUMBNAIL_RATIO = '4:5';
const THUMBNAIL_SIZE = { width: 68, height: 85 };

interface StyleOptionProps {
  cardStyle: CardStyle;
  content: CardContent;
  isSelected: boolean;
  onSelect: (cardStyle: CardStyle) => void;
}

export const StyleOption = memo(function StyleOption({
  cardStyle,
  content,
  isSelected,
  onSelect,
}: StyleOptionProps): ReactElement {
  const { t } = useTranslation('shareCard');
  const label = t(`style.${cardStyle}`);
  // The first frame shows only the card's colour, so that the screen transition does not wait.
  const deferredContent = useDeferredValue<CardContent | null>(content, null);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(cardStyle)}
      className="items-center gap-0.5"
    >
      <View
        aria-hidden
        className={clsx(
          'rounded-sm border-2 p-0.5',
          isSelected ? 'border-accent' : 'border-background',
        )}
      >
        <View className="overflow-hidden rounded-[6px] border border-outline">
          <View style={{ ...THUMBNAIL_SIZE, backgroundColor: PALETTES[cardStyle].background }}>
            {deferredContent && (
              <ShareCard
                cardStyle={cardStyle}
                content={deferredContent}
                ratio={THUMBNAIL_RATIO}
                scale={THUMBNAIL_SIZE.width / CARD_SIZES[THUMBNAIL_RATIO].width}
              />
            )}
          </View>
        </View>
      </View>
      <AppText
        variant="barCaption"
        color={isSelected ? 'accent' : 'foregroundMuted'}
        className="px-1 text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
});
