import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  face?: AppTextProps['face'];
  /** When defined, the chip is one option of a radio group; otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, face, isSelected, ...pressableProps }: ChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className="max-w-full justify-center py-1"
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-9 items-center justify-center rounded-full border px-4 py-1',
          isSelected ? 'border-foreground bg-foreground' : 'border-outlineStrong bg-card',
        )}
      >
        <AppText variant="label" face={face} color={isSelected ? 'card' : 'foreground'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
