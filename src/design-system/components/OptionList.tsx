import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { RadioGroupProps } from './radioGroup';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              className="min-h-14 flex-row items-center gap-3 px-4 py-3"
            >
              {option.leading}
              <View className="flex-1">
                <AppText face={option.isUserText ? 'system' : undefined}>{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText variant="caption" color="foregroundSubtle">
                    {option.description}
                  </AppText>
                )}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'outlineStrong'}
                size="large"
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}
