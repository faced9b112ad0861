import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ChipOption } from './ChipOption';
import type { RadioGroupProps } from './radioGroup';
import { useScrollToSelection } from '../hooks/useScrollToSelection';

interface ChipGroupProps<Value> extends RadioGroupProps<Value> {
  /** Renders one row that scrolls edge to edge, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const { scrollViewRef, recordItemLayout } = useScrollToSelection(value);
  const chips = options.map((option) => (
    <ChipOption
      key={String(option.value)}
      {...option}
      isSelected={option.value === value}
      onSelect={onChange}
      onLayout={recordItemLayout}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label}>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          // With its default flexGrow, Yoga gives it all the height when a parent is centred.
          className="grow-0"
          contentContainerClassName="grow justify-center gap-2 px-4"
        >
          {chips}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-x-2">{chips}</View>
      )}
    </View>
  );
}
