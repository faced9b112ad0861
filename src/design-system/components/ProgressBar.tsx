import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 overflow-hidden rounded-full bg-outline"
    >
      {value > 0 && (
        <View
          className="h-full min-w-1.5 rounded-full bg-accent"
          style={{ width: `${(100 * value) / max}%` }}
        />
      )}
    </View>
  );
}
