import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Columns } from '@/design-system/components/Columns';
import { useScrollToSelection } from '@/design-system/hooks/useScrollToSelection';

import { StyleOption } from './StyleOption';
import type { CardContent } from '../domain/cardContent';
import { CARD_STYLES, type CardStyle } from '../domain/cardFormats';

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
  const options = CARD_STYLES.map((cardStyle) => (
    <View key={cardStyle} onLayout={(event) => recordItemLayout(cardStyle, event)}>
      <StyleOption
        cardStyle={cardStyle}
        content={content}
        isSelected={cardStyle === value}
        onSelect={onChange}
      />
    </View>
  ));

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
