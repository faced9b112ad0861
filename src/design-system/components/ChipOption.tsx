import { memo, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Chip } from './Chip';
import type { RadioOption } from './radioGroup';

interface ChipOptionProps<Value> extends RadioOption<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
  onLayout: (value: Value, event: LayoutChangeEvent) => void;
}

function UnmemoizedChipOption<Value>({
  value,
  label,
  isUserText,
  isSelected,
  onSelect,
  onLayout,
}: ChipOptionProps<Value>): ReactElement {
  return (
    <Chip
      label={label}
      face={isUserText ? 'system' : undefined}
      isSelected={isSelected}
      onPress={() => onSelect(value)}
      onLayout={(event) => onLayout(value, event)}
    />
  );
}

/** One option of a `ChipGroup`. The assertion keeps the type parameter, which `memo` drops. */
export const ChipOption = memo(UnmemoizedChipOption) as typeof UnmemoizedChipOption;
