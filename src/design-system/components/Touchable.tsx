import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of each control: a minimum touch target, a role, and pressed and disabled states. */
export function Touchable({
  className,
  disabled,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx(
        'min-h-touch min-w-touch active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
