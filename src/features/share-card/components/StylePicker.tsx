import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Columns } from '@/design-system/components/Columns';
import { Touchable } from '@/design-system/components/Touchable';
import { useScrollToSelection } from '@/design-system/hooks/useScrollToSelection';

import { ShareCard } from '../cards/ShareCard';
import type { CardContent } from '../domain/cardContent';
import { CARD_SIZES, CARD_STYLES, type CardStyle } from '../domain/cardFormats';

const THUMBNAIL_RATIO = '4:5';
const THUMBNAIL_WIDTH = 68;
const GRID_COLUMN_COUNT = 4;

interface StylePickerProps {
  content: CardContent;
  layout: 'row' | 'grid';
  value: CardStyle;
  onChange: (cardStyle: CardStyle) => void;
}

export function StylePicker({ content, layout, value, onChange }: StylePickerProps): ReactElement {
  const { t } = useTranslation('shareCard');
  const { scrollViewRef, recordItemLayout } = useScrollToSelection(value);
  const options = CARD_STYLES.map((cardStyle) => {
    const isSelected = cardStyle === value;
    const label = t(`style.${cardStyle}`);
    return (
      <Touchable
        key={cardStyle}
        role="radio"
        aria-checked={isSelected}
        aria-label={label}
        onPress={() => onChange(cardStyle)}
        onLayout={(event) => recordItemLayout(cardStyle, event)}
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
            <ShareCard
              cardStyle={cardStyle}
              content={content}
              ratio={THUMBNAIL_RATIO}
              scale={THUMBNAIL_WIDTH / CARD_SIZES[THUMBNAIL_RATIO].width}
            />
          </View>
        </View>
        <AppText
          variant="barCaption"
          color={isSelected ? 'accent' : 'foregroundMuted'}
          className="text-center"
        >
          {label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={t('style.label')}>
      {layout === 'grid' ? (
        <Columns columnCount={GRID_COLUMN_COUNT}>{options}</Columns>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="grow justify-between gap-1 px-3"
        >
          {options}
        </ScrollView>
      )}
    </View>
  );
}
