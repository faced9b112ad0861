import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { RowContent, type RowContentProps } from './RowContent';
import { useTheme } from '../theme/ThemeContext';

const SWITCH_HIT_SLOP = 12;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RowContent {...content} labelColor={disabled ? 'foregroundSubtle' : 'foreground'}>
      <Switch
        // Switch does not convert aria-label to the native prop.
        accessibilityLabel={content.label}
        aria-disabled={disabled}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={SWITCH_HIT_SLOP}
        trackColor={{
          false: colors.outlineStrong,
          true: disabled ? colors.outlineStrong : colors.accent,
        }}
        thumbColor={colors.onFeature}
        ios_backgroundColor={colors.outlineStrong}
        // react-native-web reads the thumb colour of the on state from this untyped prop.
        {...{ activeThumbColor: colors.onFeature }}
      />
    </RowContent>
  );
}
