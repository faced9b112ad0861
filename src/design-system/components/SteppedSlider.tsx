import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Slider } from './Slider';

interface SteppedSliderProps {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  range: { min: number; max: number; step: number };
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A slider between a decrement and an increment button, followed by its value. */
export function SteppedSlider({
  label,
  decrementLabel,
  incrementLabel,
  range,
  value,
  formatValue,
  onChange,
}: SteppedSliderProps): ReactElement {
  const [previewValue, setPreviewValue] = useState<number | null>(null);
  const { min, max, step } = range;

  function commitValue(nextValue: number): void {
    setPreviewValue(null);
    onChange(Math.min(max, Math.max(min, Number(nextValue.toFixed(4)))));
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="remove"
        label={decrementLabel}
        disabled={value <= min}
        onPress={() => commitValue(value - step)}
      />
      <View className="flex-1">
        <Slider
          label={label}
          valueText={formatValue(value)}
          value={value}
          onChange={commitValue}
          onPreview={setPreviewValue}
          {...range}
        />
      </View>
      <IconButton
        icon="add"
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => commitValue(value + step)}
      />
      <AppText variant="barCaption" color="foregroundMuted" className="w-10 text-right">
        {formatValue(previewValue ?? value)}
      </AppText>
    </View>
  );
}
